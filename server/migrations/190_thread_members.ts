import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Each member has their own counters, because a message may be withheld from some. No counter is indexed, so
        -- an update stays within its page.
        create table conversation_members (
            conversation_id uuid not null references conversations on delete cascade,
            -- A user's id, a place's, or one that the group's owner gave to a guest.
            member_id uuid not null,
            last_message_at timestamptz(3),
            -- The member reads only what comes after this.
            since_seq integer not null default 0,
            last_seq integer not null default 0,
            read_seq integer not null default 0,
            unread_count integer not null default 0,
            muted boolean not null default false,
            role text not null check (role in ('user', 'venue', 'guest')),
            guest_name text check ((guest_name is not null) = (role = 'guest')),
            blocked_guest_ids uuid[],
            primary key (conversation_id, member_id)
        ) with (fillfactor = 50);

        insert into conversation_members
            (conversation_id, member_id, role, last_seq, last_message_at, read_seq, unread_count)
        select id, coalesce(user_id, restaurant_id), case when user_id is null then 'venue' else 'user' end,
            last_seq, last_message_at, read_seq, unread_count
        from conversation_sides order by id;
        create index on conversation_members (member_id);
        drop view conversation_sides;

        -- The sender may now be a guest. Of a line from the system, it is whoever the line is about.
        alter table messages
            drop constraint messages_sender_id_fkey,
            add sender_role text not null default 'user' check (sender_role in ('user', 'venue', 'guest', 'system')),
            add guest_name text,
            add withheld_from uuid[];
        update messages set
            sender_role = case when side = 'b' and restaurant_id is not null then 'venue' else 'user' end,
            withheld_from = case when withheld and side = coalesce(left_side, side)
                then array[case side when 'b' then member_a else coalesce(member_b, restaurant_id) end] end
        from conversations
        where conversations.id = conversation_id and (withheld or (side = 'b' and restaurant_id is not null));
        alter table messages drop side, drop withheld;

        alter table conversations
            add kind text check (kind in ('friend', 'venue', 'group')),
            -- The two members' ids in order, until one of them leaves. That ends the thread.
            add pair uuid[] check (cardinality(pair) = 2 and pair[1] < pair[2]),
            add title text,
            add link text,
            add hidden boolean not null default false,
            -- How often someone's messages were erased, and the highest number among those, which is never used again.
            add erasures integer not null default 0,
            add erased_seq integer not null default 0,
            reset (fillfactor);
        update conversations set
            kind = case when restaurant_id is null then 'friend' else 'venue' end,
            pair = case when left_side is null then array[
                least(member_a, member_b, restaurant_id), greatest(member_a, member_b, restaurant_id)] end;
        alter table conversations
            drop member_a, drop member_b, drop left_side,
            drop a_last_seq, drop a_last_at, drop a_read_seq, drop a_unread,
            drop b_last_seq, drop b_last_at, drop b_read_seq, drop b_unread,
            alter kind set not null,
            add unique (pair),
            add constraint conversations_place check ((restaurant_id is not null) = (kind = 'venue')),
            add constraint conversations_group check ((num_nonnulls(title, link) = 2) = (kind = 'group'));
    `);
}

export async function down(): Promise<void> {
    throw new Error('Groups have no place in the earlier tables. Restore a backup instead.');
}
