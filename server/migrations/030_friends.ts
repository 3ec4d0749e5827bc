import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table friendships (
            id uuid primary key default gen_random_uuid(),
            requester_id uuid not null references users on delete cascade,
            addressee_id uuid not null references users on delete cascade,
            state text not null default 'pending' check (state in ('pending', 'accepted', 'declined')),
            -- Null for a request made through an invite link.
            typed_email text,
            created_at timestamptz(3) not null,
            check (requester_id <> addressee_id)
        );
        create unique index on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
        create index on friendships (requester_id, addressee_id);
        create index on friendships (addressee_id);

        -- Each friendship twice, once from either end.
        create view friends as
            select requester_id as user_id, addressee_id as friend_id, created_at
            from friendships where state = 'accepted'
            union all
            select addressee_id, requester_id, created_at from friendships where state = 'accepted';

        create table blocks (
            blocker_id uuid not null references users on delete cascade,
            blocked_id uuid not null references users on delete cascade,
            created_at timestamptz(3) not null,
            primary key (blocker_id, blocked_id),
            check (blocker_id <> blocked_id)
        );
        create index on blocks (blocked_id);

        create table invites (
            code text primary key check (char_length(code) = 8),
            inviter_id uuid not null unique references users on delete cascade,
            uses integer not null default 0
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop view friends; drop table invites, blocks, friendships');
}
