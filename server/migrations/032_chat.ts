import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table venue_blocks (
            user_id uuid not null references users on delete cascade,
            restaurant_id uuid not null references restaurants on delete cascade,
            created_at timestamptz(3) not null,
            primary key (user_id, restaurant_id)
        );
        create index on venue_blocks (restaurant_id);

        -- Side a is member_a, and side b is member_b or the venue. Each side has its own counters, because a
        -- withheld message moves only its sender's. No counter is indexed, so an update stays within its page.
        create table conversations (
            id uuid primary key default gen_random_uuid(),
            member_a uuid not null references users on delete cascade,
            member_b uuid references users on delete cascade,
            restaurant_id uuid references restaurants on delete cascade,
            -- False for the thread that comes with a friendship, until one of the two asks for it.
            started boolean not null default true,
            a_last_seq integer not null default 0,
            a_last_at timestamptz(3),
            a_read_seq integer not null default 0,
            a_unread integer not null default 0,
            b_last_seq integer not null default 0,
            b_last_at timestamptz(3),
            b_read_seq integer not null default 0,
            b_unread integer not null default 0,
            -- A venue knows a guest only by their thread, so that is where its block is kept.
            guest_blocked_at timestamptz(3) check (guest_blocked_at is null or restaurant_id is not null),
            unique (member_a, member_b),
            unique (restaurant_id, member_a),
            check (num_nonnulls(member_b, restaurant_id) = 1),
            check (member_a < member_b)
        ) with (fillfactor = 50);
        create index on conversations (member_b);

        create view conversation_sides as
            select id, 'a' as side, member_a as user_id, member_b as other_id, restaurant_id,
                a_last_seq as last_seq, a_last_at as last_message_at, a_read_seq as read_seq,
                a_unread as unread_count, b_read_seq as party_read_seq, false as blocks_guest
            from conversations
            union all
            select id, 'b', member_b, member_a, restaurant_id, b_last_seq, b_last_at, b_read_seq, b_unread, a_read_seq,
                guest_blocked_at is not null
            from conversations;

        create table messages (
            id uuid primary key,
            conversation_id uuid not null references conversations on delete cascade,
            seq integer not null,
            side text not null check (side in ('a', 'b')),
            -- For a venue, whoever wrote in its name. The thread outlives that person's account.
            sender_id uuid references users on delete set null,
            client_id text collate "C" not null,
            body text not null check (char_length(body) <= 2000),
            place_id uuid references restaurants on delete set null,
            -- Sent to someone who had blocked the sender. Only its own side ever sees it.
            withheld boolean not null default false,
            removed boolean not null default false,
            sent_at timestamptz(3) not null,
            read_at timestamptz(3),
            unique (conversation_id, seq),
            unique (sender_id, client_id)
        );
        create index on messages (place_id) where place_id is not null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop view conversation_sides; drop table messages, conversations, venue_blocks');
}
