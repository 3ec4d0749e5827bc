import type {Knex} from 'knex';

// Each makes one row for each row of `pairs`.
const ROWS = [
    `insert into ratings (restaurant_id, user_id, stars, text, created_at, updated_at)
    select place, person, 4, 'Quick, warm and fairly priced.', at, at from pairs`,

    `insert into photos (restaurant_id, uploader_id, source, key, width, height, placeholder, state, created_at, approved_at)
    select place, person, 'community', id, 2048, 1536, 'mFkKFYR4d4iPh3eAeHiIeHh/h/d3', 'approved', at, at from pairs`,

    `insert into lists (id, owner_id, kind, name, changed_at, place_count)
    select person, person, 'saved', 'Saved places', max(at), count(*) from pairs group by person
    on conflict (id) do update set place_count = lists.place_count + excluded.place_count`,

    'insert into list_members select person, person, min(at) from pairs group by person on conflict do nothing',

    'insert into list_entries (list_id, added_by, restaurant_id, added_at) select person, person, place, at from pairs',

    `insert into friendships (requester_id, addressee_id, state, created_at)
    select person, friend, 'accepted', at from pairs`,

    `insert into conversations (id, kind, pair)
    select thread_id, 'friend', array[least(person, friend), greatest(person, friend)] from pairs`,

    `insert into conversation_members (conversation_id, member_id, role, last_seq, last_message_at)
    select thread_id, unnest(array[person, friend]), 'user', 1, at from pairs`,

    `insert into messages (id, conversation_id, seq, sender_id, client_id, body, sent_at)
    select id, thread_id, 1, least(person, friend), id, 'Noodles at seven?', at from pairs`,

    `insert into plans (id, organiser_id, title, starts_at, closes_at, utc_offset, time_zone, times, state, winner_id, created_at)
    select id, person, 'Friday dinner', at, at, -300, 'America/New_York',
        jsonb_build_array(jsonb_build_object('startsAt', at, 'utcOffset', -300)), 'closed', place, at from pairs`,

    'insert into plan_voters (plan_id, user_id, starts_at) select id, unnest(array[person, friend]), at from pairs',

    'insert into plan_places (plan_id, restaurant_id) select id, place from pairs',

    `insert into conversations (id, kind, title, link)
    select id, 'group', 'Friday dinner', 'sevenish://plan/' || id || '#chat' from pairs`,

    `insert into conversation_members (conversation_id, member_id, role)
    select id, unnest(array[person, friend]), 'user' from pairs`,
];

export type Outing = [personId: string, friendId: string, placeId: string];

/** Stores what past outings leave behind: a plan, a thread, a saved place, a rating and a photo each. */
export function addOutings(db: Knex, outings: Outing[], now = new Date()): Promise<void> {
    return db.transaction(async trx => {
        await trx.raw(
            `create temporary table pairs on commit drop as
            select gen_random_uuid() as id, gen_random_uuid() as thread_id,
                ?::timestamptz - interval '9 days' - n * interval '1 minute' as at, outing.*
            from unnest(?::uuid[], ?::uuid[], ?::uuid[]) with ordinality as outing (person, friend, place, n)`,
            [now, ...[0, 1, 2].map(column => outings.map(outing => outing[column]!))],
        );
        await trx.raw(ROWS.join(';'));
    });
}

/** Adds that many signed-in people in one statement, and gives their ids. */
export async function addDiners(db: Knex, count: number): Promise<string[]> {
    const {rows} = await db.raw<{rows: {id: string}[]}>(
        `with people as (
            insert into users (email, display_name, birth_date, created_at)
            select n || '@sevenish.test', 'Diner ' || n, '1990-01-01', now() from generate_series(1, ?) n returning id
        ), phones as (
            insert into sessions (user_id, created_at) select id, now() from people returning id
        ), tokens as (
            insert into refresh_tokens (hash, session_id, expires_at) select id, id, now() + interval '1 day' from phones
        )
        table people`,
        [count],
    );
    return rows.map(({id}) => id);
}
