import type {Knex} from 'knex';
import {blockExists, heirAmong} from '../../friends';
import {recount} from '../listQueries';

const PLAIN_NAME = 'Our list';

const CONTRIBUTORS = `select user_id, joined_at as turn from list_members as member where list_id = lists.id
    and exists (select from list_entries where list_id = lists.id and added_by = member.user_id)`;

// A name that a moderator hid was the last owner's, and goes with them.
const HAND_OVER = `with passed as (
        update lists set owner_id = ${heirAmong(CONTRIBUTORS)}, client_id = null,
            name = case when hidden then :plainName else name end, hidden = false
        where id = any(:listIds) and owner_id = :userId returning id, owner_id
    )
    delete from list_members using passed
    where list_id = passed.id and ${blockExists('list_members.user_id', 'passed.owner_id')}`;

/**
 * Takes a person and all that they added out of these locked lists. One of their own passes to a member who added to
 * it, and whoever has blocked that member leaves it. With no such member it is deleted.
 */
export async function withdrawFromLists(trx: Knex, userId: string, listIds: string[]): Promise<void> {
    await trx('listEntries').whereIn('listId', listIds).where({addedBy: userId}).delete();
    await trx('listMembers').whereIn('listId', listIds).where({userId}).delete();
    await trx('lists')
        .whereIn('id', listIds)
        .where({ownerId: userId})
        .whereRaw(`not exists (${CONTRIBUTORS})`)
        .delete();
    await trx.raw(HAND_OVER, {userId, listIds, plainName: PLAIN_NAME});
    await recount(trx, listIds);
}
