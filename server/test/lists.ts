import type {Knex} from 'knex';
import {lockSavedList, recount} from '../src/features/lists/listQueries';

/** Adds places in one statement, each a moment after the one before. Without `listId` they go into Saved places. */
export async function fillList(
    {context: {db}}: {context: {db: Knex}},
    {userId, listId = userId}: {userId: string; listId?: string},
    placeIds: string[],
): Promise<void> {
    await lockSavedList(db, userId, new Date(0));
    await db.raw(
        `insert into list_entries (list_id, added_by, restaurant_id, added_at)
        select ?, ?, id, '2026-01-01'::timestamptz + n * interval '1 ms' from unnest(?::uuid[]) with ordinality as place (id, n)`,
        [listId, userId, placeIds],
    );
    await recount(db, [listId]);
}
