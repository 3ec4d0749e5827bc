import {PEOPLE_LINK, Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import type {Hooks} from '../../../platform/hooks';
import {changeAsMember, changeAsOrganiser, changeComingPlans, type PlanChange} from '../changeService';
import {addLine, asGroupMember, tellMembers, tellOthers} from '../notices';
import {isOrganiser, isStillOn, memberOf, requireStillOn} from '../rules';
import {removeMember} from './membership';

const ORGANISER_STAYS = 'You’re the organiser, so cancel the plan instead.';
const JOINED_OR_ASKED = `
    select plan_id from plan_voters where user_id = :userId
    union select plan_id from plan_requests where user_id = :userId`;

/** Leaving a plan that is off or over only tidies one's list, so nobody gets a banner for it. */
export async function leave(change: PlanChange, userId: string): Promise<void> {
    const {context, plan, me} = change;
    await removeMember(change, userId);
    await addLine(change, 'left', asGroupMember(me));
    if (isStillOn(context, plan)) {
        await tellOthers(change, {kind: 'departure', body: `${me.displayName} left.`, by: me, aboutId: userId});
    }
}

export function leavePlan(context: Context, actor: Actor, {id}: InputOf<'leavePlan'>): Promise<void> {
    return changeAsMember(context, actor, id, change => {
        if (isOrganiser(change.plan, change.me) && isStillOn(context, change.plan)) {
            throw new Refusal('CONFLICT', ORGANISER_STAYS);
        }
        return leave(change, actor.id);
    });
}

export function removePlanMember(
    context: Context,
    actor: Actor,
    {id, userId}: InputOf<'removePlanMember'>,
): Promise<void> {
    return changeAsOrganiser(context, actor, id, async change => {
        requireStillOn(context, change.plan);
        if (userId === actor.id) {
            throw new Refusal('CONFLICT', ORGANISER_STAYS);
        }
        if (memberOf(change.plan, userId)) {
            await removeMember(change, userId);
            await addLine(change, 'was removed', {id: userId});
            const body = 'You’re no longer in this plan.';
            await tellMembers(change, {kind: 'departure', body, link: PEOPLE_LINK}, [{userId}]);
        }
    });
}

/** To the others it looks as if the blocker had left each plan by hand. */
export const leavePlansOfBlocked: Hooks['personBlocked'] = (context, trx, userId, blockedId) => {
    const plans = trx('plans').where({organiserId: blockedId}).whereRaw(`id in (${JOINED_OR_ASKED})`, {userId});
    return changeComingPlans(context, trx, plans, locked => {
        const me = memberOf(locked.plan, userId);
        const request = {planId: locked.plan.id, userId, declined: false};
        return me ? leave({...locked, me}, userId) : trx('planRequests').where(request).delete();
    });
};
