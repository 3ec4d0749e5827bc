import {MAX_LIST_MEMBERS, MAX_LISTS, Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import type {Hooks} from '../../../platform/hooks';
import {areFriends} from '../../friends';
import {announceChange} from '../../notifications';
import {changeList, requireOwner, type ListChange} from '../changeList';
import {countChange} from '../limits';
import {insertMembers, listsOf, lockLists, membersOfLists} from '../listQueries';
import {tellOfSharing, withdrawListNotices} from '../notices';
import {requireShareableName} from '../words';

async function requireWelcome({trx, actor, list}: ListChange, friendId: string): Promise<void> {
    if (list.hidden) {
        throw new Refusal('FORBIDDEN', 'A moderator has hidden this list, so it can’t be shared.');
    }
    requireShareableName(list.name);
    if (!(await areFriends(trx, actor.id, friendId))) {
        throw new Refusal('NOT_FRIENDS', 'You can share a list only with your friends.');
    }
    if (list.memberIds.length >= MAX_LIST_MEMBERS) {
        throw new Refusal('CONFLICT', `A list can have up to ${MAX_LIST_MEMBERS} people.`);
    }
    const shared = listsOf(trx, friendId).where({kind: 'named'}).whereNot({ownerId: friendId});
    if ((await shared.count().first<{count: number}>()).count >= MAX_LISTS) {
        throw new Refusal('CONFLICT', 'This friend can’t be added to another list until they leave one.');
    }
}

export async function addListMember(
    context: Context,
    actor: Actor,
    {id, userId: friendId}: InputOf<'addListMember'>,
): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id, friendId}, async change => {
        requireOwner(change, 'shared');
        if (!change.list.memberIds.includes(friendId)) {
            await requireWelcome(change, friendId);
            await insertMembers(change.trx, id, [friendId], context.clock.now());
            await announceChange(change.trx, [friendId], 'lists');
            await tellOfSharing(change, friendId);
        }
    });
}

/** The removed member's entries stay in the list. */
export async function removeListMember(
    context: Context,
    actor: Actor,
    {id, userId}: InputOf<'removeListMember'>,
): Promise<void> {
    await countChange(context, actor.id);
    await changeList(context, actor, {id}, async ({trx, list}) => {
        if (list.kind === 'crew') {
            throw new Refusal('FORBIDDEN', 'This list belongs to a crew, and everyone in the crew has it.');
        }
        if (actor.id !== userId && actor.id !== list.ownerId) {
            throw new Refusal('FORBIDDEN', 'Only the list’s owner can remove someone.');
        }
        if (userId === list.ownerId) {
            throw new Refusal('FORBIDDEN', 'You can’t leave your own list.');
        }
        await trx('listMembers').where({listId: id, userId}).delete();
        await withdrawListNotices(context, trx, {id, memberIds: [userId]});
    });
}

/** A block ends the friendship too, so the two look alike from the other side. */
export const leaveEachOthersLists: Hooks['friendshipEnded'] = async (context, trx, oneId, otherId) => {
    const memberships = () =>
        trx('listMembers')
            .whereIn('userId', [oneId, otherId])
            .whereExists(
                trx('lists').whereRaw('id = list_id and owner_id <> user_id').whereIn('ownerId', [oneId, otherId]),
            );
    const lists = await lockLists(trx, memberships().select('listId'));
    if (lists.length > 0) {
        const listIds = lists.map(list => list.id);
        await announceChange(trx, await membersOfLists(trx, listIds), 'lists');
        await memberships().delete();
        const lost = lists.map(({id, ownerId}) => ({id, memberIds: [ownerId === oneId ? otherId : oneId]}));
        await withdrawListNotices(context, trx, ...lost);
    }
};
