import type {Knex} from 'knex';
import {advisoryLock} from '../../platform/database/advisoryLock';

/** The one row that two people can have between them, whoever asked. */
export function friendshipBetween(db: Knex, oneId: string, otherId: string) {
    return db('friendships').whereIn(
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

export function friendsOf(db: Knex, userId: string): Knex.QueryBuilder {
    return db('friends')
        .join('users', 'users.id', 'friendId')
        .where({userId, status: 'active'})
        .select('users.id', 'displayName', 'photoId', 'friends.createdAt');
}
