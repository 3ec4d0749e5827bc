import {MAX_LISTS, Refusal, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {lockUsers} from '../accounts';
import {changeList, requireOwner, type ListChange} from './changeList';
import {countChange} from './limits';
import {insertMembers, lockList} from './listQueries';
import {withdrawFromLists} from './members/heirQueries';
import {tellOfWithdrawal, withdrawListNotices} from './notices';
import {requireShareableName} from './words';

export async function createList(
    context: Context,
    actor: Actor,
    {name, clientId}: InputOf<'createList'>,
): Promise<OutputOf<'createList'>> {
    await countChange(context, actor.id);
    return context.db.transaction(async trx => {
        await lockUsers(trx, [actor.id]);
        const mine = {ownerId: actor.id, kind: 'named'} as const;
        const owned = await trx('lists').where(mine).select('id', 'clientId');
        const earlier = owned.find(list => list.clientId === clientId);
        if (earlier) {
            return {id: earlier.id};
        }
        if (owned.length >= MAX_LISTS) {
            throw new Refusal('CONFLICT', `You can have up to ${MAX_LISTS} lists. Delete one to make room.`);
        }
        const changedAt = context.clock.now();
        const [list] = await trx('lists').insert({...mine, name, clientId, changedAt}, ['id']);
        await insertMembers(trx, list!.id, [actor.id], changedAt);
        return list!;
    });
}

export async function renameList(context: Context, actor: Actor, {id, name}: InputOf<'renameList'>): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async change => {
        requireOwner(change, 'renamed');
        if (change.list.memberIds.length > 1) {
            requireShareableName(name);
        }
        await change.trx('lists').where({id}).update({name, changedAt: context.clock.now()});
    });
}

/** What the others added isn't the owner's to delete with one tap. */
async function leaveToMembers(change: ListChange): Promise<void> {
    const {context, trx, actor, list} = change;
    await withdrawFromLists(trx, actor.id, [list.id]);
    await withdrawListNotices(context, trx, list);
    const passed = await lockList(trx, list.id);
    if (passed) {
        await tellOfWithdrawal({...change, list: passed});
    }
}

export async function deleteList(context: Context, actor: Actor, {id}: InputOf<'deleteList'>): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async change => {
        requireOwner(change, 'deleted');
        const {trx, list} = change;
        await (list.memberIds.length > 1 ? leaveToMembers(change) : trx('lists').where({id}).delete());
    });
}
