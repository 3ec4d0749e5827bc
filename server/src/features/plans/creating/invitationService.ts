import {offersTimes, Refusal, type InputOf} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {friendsAmong, holdFriendships} from '../../friends';
import {changeAsOrganiser, type PlanChange} from '../changeService';
import {addLine, tellMembers} from '../notices';
import {addMembers} from '../people/membership';
import {placeIn, requireStillOn, userIdsOf} from '../rules';

/** A stranger, a made-up id and someone who blocked the organiser all get the same answer. */
export async function requireFriends(db: Knex, actor: Actor, friendIds: string[]): Promise<void> {
    if ((await friendsAmong(db, actor.id, friendIds)).length < friendIds.length) {
        const message = 'You can invite only your friends.';
        throw new Refusal('NOT_FRIENDS', message, {friendIds: message});
    }
}

function invitationTo({plan, me}: PlanChange): string {
    const winner = placeIn(plan, plan.winnerId);
    if (plan.state === 'open') {
        const where = `${offersTimes(plan) ? 'when and where' : 'where'} you’d like to eat`;
        return `${me.displayName} asks ${winner ? `when you can go to ${winner.name}` : where}.`;
    }
    return `${me.displayName} invites you ${winner ? `to ${winner.name}` : 'along, and will pick the place'}.`;
}

export function tellInvited(change: PlanChange, userIds: string[]): Promise<void> {
    const invited = userIds.map(userId => ({userId}));
    return tellMembers(change, {kind: 'invitation', body: invitationTo(change)}, invited);
}

/** Voting that has closed stays closed: the others have been told the result, and may be on their way. */
export function inviteToPlan(context: Context, actor: Actor, {id, friendIds}: InputOf<'inviteToPlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        const {trx, plan} = change;
        requireStillOn(context, plan);
        const newIds = difference(friendIds, userIdsOf(plan.voters));
        await holdFriendships(trx, actor.id, newIds);
        await requireFriends(trx, actor, friendIds);
        if (newIds.length === 0) {
            return;
        }
        await addMembers(change, newIds);
        await (newIds.length === 1
            ? addLine(change, 'was invited', {id: newIds[0]!})
            : addLine(change, `invited ${newIds.length} more friends`, {id: actor.id}));
        await tellInvited(change, newIds);
    });
}
