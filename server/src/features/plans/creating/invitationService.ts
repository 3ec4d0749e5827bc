import {offersTimes, type InputOf} from '@sevenish/contract';
import {difference, without} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {changeAsOrganiser, type PlanChange} from '../changeService';
import {addLine, tellMembers} from '../notices';
import {addMembers} from '../people/membership';
import {placeIn, requireStillOn, userIdsOf} from '../rules';
import {inviteesOf} from './invitees';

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
        const alreadyIn = without(userIdsOf(plan.voters), actor.id);
        const invitation = {crewId: plan.crew?.id, friendIds: difference(friendIds, alreadyIn)};
        const newIds = await inviteesOf(trx, actor.id, invitation);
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
