import type {Knex} from 'knex';
import {advisoryLock} from '../../platform/database/advisoryLock';

export interface FriendshipRow {
    id: string;
    requesterId: string;
    addresseeId: string;
    state: 'pending' | 'accepted' | 'declined';
}

/** The one row that two people can have between them, whoever asked. */
export function friendshipBetween(db: Knex, oneId: string, otherId: string) {
    return db<FriendshipRow>('friendships').whereIn(
        ['requesterId', 'addresseeId'],
        [
            [oneId, otherId],
            [otherId, oneId],
        ],
    );
}

/** Makes requests and blocks between two people take turns, also while there is no row to lock. */
export async function lockPair(trx: Knex.Transaction, oneId: string, otherId: string): Promise<void> {
    await advisoryLock(trx, [oneId, otherId].sort().join());
}

/** A block ends a friendship, so a friend is never blocked, in either direction. */
export function friendsAmong(db: Knex, userId: string, candidateIds: string[]): Promise<string[]> {
    return db('friends')
        .join('users', 'users.id', 'friendId')
        .where({userId, status: 'active'})
        .whereIn('friendId', candidateIds)
        .pluck('id');
}

export async function areFriends(db: Knex, oneId: string, otherId: string): Promise<boolean> {
    return (await friendsAmong(db, oneId, [otherId])).length > 0;
}

export async function hasBlocked(db: Knex, blockerId: string, blockedId: string): Promise<boolean> {
    return Boolean(await db('blocks').where({blockerId, blockedId}).first());
}

/** For `whereNotExists`: leaves out the rows whose `column` names someone whom this person blocked. */
export function blockOn(db: Knex, blockerId: string, column: string): Knex.QueryBuilder {
    return db('blocks').where({blockerId, blockedId: db.ref(column)});
}
