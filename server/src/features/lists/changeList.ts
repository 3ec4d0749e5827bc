import {Refusal, SAVED_LIST_NAME} from '@sevenish/contract';
import {without} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {lockUsers} from '../accounts';
import {holdFriendships} from '../friends';
import {announceChange} from '../notifications';
import {listNotFound, lockList, lockSavedList, type LockedList} from './listQueries';

export interface ListChange {
    context: Context;
    trx: Knex.Transaction;
    actor: Actor;
    list: LockedList;
}

/** Runs a member's change with the list locked, and makes the other members' apps refresh it. */
export function changeList<Result>(
    context: Context,
    actor: Actor,
    {id, friendId}: {id: string; friendId?: string},
    apply: (change: ListChange) => Promise<Result>,
): Promise<Result> {
    return context.db.transaction(async trx => {
        // One person's changes take turns, or two at once could both take the last free spot.
        await lockUsers(trx, friendId ? [actor.id, friendId] : [actor.id]);
        if (friendId) {
            await holdFriendships(trx, actor.id, [friendId]);
        }
        const list = await (id === actor.id ? lockSavedList(trx, id, context.clock.now()) : lockList(trx, id));
        if (!list?.memberIds.includes(actor.id) || (list.hidden && list.ownerId !== actor.id)) {
            throw listNotFound();
        }
        const result = await apply({context, trx, actor, list});
        const otherIds = without(list.memberIds, actor.id);
        if (otherIds.length > 0) {
            await announceChange(trx, otherIds, 'lists');
        }
        return result;
    });
}

export function requireOwner({actor, list}: ListChange, done: 'renamed' | 'deleted' | 'shared'): void {
    const reasons = {
        saved: `${SAVED_LIST_NAME} can’t be ${done}.`,
        crew: `This list belongs to a crew, so it can’t be ${done}.`,
        named: `This list can be ${done} only by its owner.`,
    };
    if (list.kind !== 'named' || list.ownerId !== actor.id) {
        throw new Refusal('FORBIDDEN', reasons[list.kind]);
    }
}
