import type {Knex} from 'knex';

const bothSides = (more: string) => `
    select id, 'a' as side, member_a as user_id, member_b as other_id, restaurant_id,
        a_last_seq as last_seq, a_last_at as last_message_at, a_read_seq as read_seq,
        a_unread as unread_count, b_read_seq as party_read_seq, false as blocks_guest ${more}
    from conversations
    union all
    select id, 'b', member_b, member_a, restaurant_id, b_last_seq, b_last_at, b_read_seq, b_unread, a_read_seq,
        guest_blocked_at is not null ${more}
    from conversations`;

const RECOUNT = ['a', 'b'].map(
    side => `(${side}_last_seq, ${side}_last_at, ${side}_unread) = (
        select coalesce(max(seq), 0), max(sent_at), count(*) filter (where side <> '${side}' and seq > ${side}_read_seq)
        from messages where conversation_id = conversations.id and (side = '${side}' or not withheld))`,
);

// What was written before the present owner's claim was approved wasn't written to them. A thread that went on
// afterwards is cut in two, and its later part keeps the id, to which phones may have messages queued.
const END_FORMER_OWNERS_THREADS = `
    create temporary table inherited on commit drop as
        select thread.id, gen_random_uuid() as earlier_id, since, cut_seq,
            cut_seq < greatest(a_last_seq, b_last_seq) as went_on
        from conversations as thread
        join restaurants as place on place.id = thread.restaurant_id,
        lateral (
            select case when place.owner_user_id is null then 'infinity' else max(decided_at) end as since
            from claims where restaurant_id = place.id and user_id = place.owner_user_id and state = 'approved'
        ) as tenure,
        lateral (select max(seq) as cut_seq from messages where conversation_id = thread.id and sent_at < since) as cut
        where cut_seq is not null or guest_blocked_at < since;

    update conversations set left_side = 'b' where id in (select id from inherited where not went_on);

    insert into conversations (id, member_a, restaurant_id, a_read_seq, b_read_seq, left_side)
        select earlier_id, member_a, restaurant_id, least(a_read_seq, cut_seq), least(b_read_seq, cut_seq), 'b'
        from inherited join conversations using (id) where went_on;
    update messages set conversation_id = earlier_id
        from inherited where conversation_id = inherited.id and went_on and seq <= cut_seq;
    update conversations set ${RECOUNT.join(', ')}
        where id in (select unnest(array[id, earlier_id]) from inherited where went_on);

    -- A block that the present owner made stays, on a new thread if its own has ended.
    insert into conversations (member_a, restaurant_id, guest_blocked_at)
        select member_a, restaurant_id, guest_blocked_at
        from inherited join conversations using (id) where not went_on and guest_blocked_at >= since;
    update conversations set guest_blocked_at = null
        from inherited where conversations.id = inherited.id and (guest_blocked_at < since or left_side = 'b');
    -- The list of blocked guests is ordered by this.
    update conversations set b_last_at = guest_blocked_at where guest_blocked_at is not null and b_last_at is null`;

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- A side leaves when its person deletes their account, or its place loses its owner.
        alter table conversations
            add left_side text check (left_side in ('a', 'b')),
            alter member_a drop not null,
            drop constraint conversations_check1,
            add constraint conversations_two_parties
                check (left_side is not null or (member_a is not null and num_nonnulls(member_b, restaurant_id) = 1)),
            drop constraint conversations_restaurant_id_member_a_key;
        create unique index conversations_one_with_place on conversations (restaurant_id, member_a)
            where restaurant_id is not null and left_side is null;
        create index conversations_by_place on conversations (restaurant_id) where restaurant_id is not null;

        -- The condition stands outside the union. Within it, it would keep joins from using the indexes.
        create or replace view conversation_sides as
            select * from (${bothSides(', left_side')}) as sides where side is distinct from left_side;
    `);
    await db.raw(END_FORMER_OWNERS_THREADS);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop view conversation_sides;
        drop index conversations_by_place;
        delete from conversations where left_side is not null;
        alter table conversations
            drop left_side,
            alter member_a set not null,
            add constraint conversations_check1 check (num_nonnulls(member_b, restaurant_id) = 1),
            add unique (restaurant_id, member_a);
        create view conversation_sides as ${bothSides('')};
    `);
}
