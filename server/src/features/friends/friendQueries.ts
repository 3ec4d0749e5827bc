import type {Knex} from 'knex';
import {advisoryLock, shareLocks} from '../../platform/database/advisoryLock';
import type {Query} from '../../platform/database/types';
import type {PersonRow} from '../accounts';

export const DECLINED = {state: 'declined', typedEmail: null, followsDecline: false} as const;

/** The friendship rows between one person and some others. Each pair has at most one, whoever asked. */
export function friendshipBetween(db: Knex, oneId: string, ...otherIds: string[]) {
    return db('friendships').whereIn(
        ['requesterId', 'addresseeId'],
        otherIds.flatMap(otherId => [
            [oneId, otherId],
            [otherId, oneId],
        ]),
    );
}

const pairName = (oneId: string, otherId: string) => [oneId, otherId].sort().join();

/** Makes requests and blocks between two people take turns, also while there is no row to lock. */
export async function lockPair(trx: Knex.Transaction, oneId: string, otherId: string): Promise<void> {
    await advisoryLock(trx, pairName(oneId, otherId));
}

/** Makes a block wait until `trx` ends, also between people who aren't friends. */
export function holdOffBlocks(trx: Knex.Transaction, userId: string, otherIds: string[]): Promise<void> {
    return shareLocks(trx, otherIds.map(otherId => pairName(userId, otherId)).sort());
}

/** Makes a block or a removal wait until `trx` ends, so that it finds whatever was started between these friends. */
export async function holdFriendships(trx: Knex.Transaction, userId: string, friendIds: string[]): Promise<void> {
    await friendshipBetween(trx, userId, ...friendIds)
        .forShare()
        .select('id');
}

/** Ends a friendship or a request, and says whether there was one. An earlier decline is remembered. */
export async function endFriendship(trx: Knex, oneId: string, otherId: string): Promise<boolean> {
    const current = () => friendshipBetween(trx, oneId, otherId).whereNot({state: 'declined'});
    return (await current().where({followsDecline: true}).update(DECLINED)) + (await current().delete()) > 0;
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

export function friendsOf(db: Knex, userId: string): Query<PersonRow & {createdAt: string}> {
    return db('friends')
        .join('users', 'users.id', 'friendId')
        .where({userId, status: 'active'})
        .select('users.id', 'displayName', 'photoId', 'friends.createdAt');
}
