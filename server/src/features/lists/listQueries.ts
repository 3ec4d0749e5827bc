import {Refusal, SAVED_LIST_NAME} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query} from '../../platform/database/types';
import type {ListRow} from './tables';

export interface LockedList extends ListRow {
    /** The longest-standing first. */
    memberIds: string[];
}

/** Also used for somebody else's list, so that its existence isn't revealed. */
export function listNotFound(): Refusal {
    return new Refusal('NOT_FOUND', 'This list was deleted, or isn’t shared with you.');
}

/** The lists that a person can open. */
export function listsOf(db: Knex, userId: string): Query<ListRow> {
    return db('lists')
        .join('listMembers as reader', 'reader.listId', 'lists.id')
        .where('reader.userId', userId)
        .whereRaw('(not lists.hidden or lists.owner_id = reader.user_id)');
}

export async function requireList(db: Knex, userId: string, id: string): Promise<Pick<ListRow, 'name'>> {
    const list =
        id === userId ? {name: SAVED_LIST_NAME} : await listsOf(db, userId).where('lists.id', id).first('name');
    if (!list) {
        throw listNotFound();
    }
    return list;
}

export async function insertMembers(trx: Knex, listId: string, userIds: string[], joinedAt: Date): Promise<void> {
    await trx.raw(
        `insert into list_members (list_id, user_id, joined_at) select ?, unnest(?::uuid[]), ? on conflict do nothing`,
        [listId, userIds, joinedAt],
    );
}

/** Whoever changes a list, its members or its entries locks it first, and any accounts and friendships before that. */
export function lockLists(trx: Knex, ids: string[] | Knex.QueryBuilder): Promise<ListRow[]> {
    return trx('lists')
        .whereIn('id', ids as string[])
        .orderBy('id')
        .forNoKeyUpdate();
}

export async function lockList(trx: Knex, id: string): Promise<LockedList | undefined> {
    const [list] = await lockLists(trx, [id]);
    const members = trx('listMembers').where({listId: id}).orderBy('joinedAt');
    return list && {...list, memberIds: await members.pluck('user_id')};
}

/** Creates the list's row if this is the person's first save. */
export async function lockSavedList(trx: Knex, userId: string, now: Date): Promise<LockedList> {
    const [list] = await trx('lists')
        .with('joined', trx('listMembers').insert({listId: userId, userId, joinedAt: now}).onConflict().ignore())
        .insert({id: userId, ownerId: userId, kind: 'saved', name: SAVED_LIST_NAME, changedAt: now})
        .onConflict('id')
        .merge(['name'])
        .returning('*');
    return {...list!, memberIds: [userId]};
}

export function membersOfLists(db: Knex, listIds: string[]): Promise<string[]> {
    return db('listMembers').whereIn('listId', listIds).distinct().pluck('user_id');
}

/** The caller has locked the lists. */
export async function recount(trx: Knex, listIds: string[], changedAt: Date | null = null): Promise<void> {
    await trx.raw(
        `update lists set changed_at = coalesce(?, changed_at), (place_count, name_count) = (
            select count(restaurant_id), count(name) from list_entries where list_id = lists.id and not taken_down
        ) where id = any(?)`,
        [changedAt, listIds],
    );
}

/** Locks the lists that hold these entries, and counts them again after the change. */
export async function changeEntries(
    trx: Knex,
    entries: Knex.QueryBuilder,
    change: () => PromiseLike<unknown>,
): Promise<void> {
    const listIds = (await lockLists(trx, entries.select('listId'))).map(list => list.id);
    if (listIds.length > 0) {
        await change();
        await recount(trx, listIds);
    }
}
