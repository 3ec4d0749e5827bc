import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import {friendsAmong, holdFriendships} from './friendQueries';

/**
 * A stranger, a made-up id and someone who blocked the inviter all get the same refusal. The friendships stay locked
 * until `trx` ends.
 */
export async function requireFriends(trx: Knex.Transaction, inviterId: string, friendIds: string[]): Promise<void> {
    if (friendIds.length === 0) {
        return;
    }
    await holdFriendships(trx, inviterId, friendIds);
    if ((await friendsAmong(trx, inviterId, friendIds)).length < friendIds.length) {
        const message = 'You can invite only your friends.';
        throw new Refusal('NOT_FRIENDS', message, {friendIds: message});
    }
}
