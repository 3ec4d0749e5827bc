import {PEOPLE_LINK, Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import type {Hooks} from '../../../platform/hooks';
import {changeAsMember, changeAsOrganiser, changeComingPlans, type PlanChange} from '../changeService';
import {addLine, asGroupMember, tellMembers, tellOthers} from '../notices';
import {isOrganiser, isStillOn, memberOf, requireStillOn} from '../rules';
import {removeMember} from './membership';

const ORGANISER_STAYS = 'You’re the organiser, so cancel the plan instead.';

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
            await removeMember(change, userId, {byOrganiser: true});
            await addLine(change, 'was removed', {id: userId});
            const body = 'You’re no longer in this plan.';
            await tellMembers(change, {kind: 'departure', body, link: PEOPLE_LINK}, [{userId}]);
        }
    });
}

/** To the others it looks as if the blocker had left each plan by hand. */
export const leavePlansOfBlocked: Hooks['personBlocked'] = async (context, trx, userId, blockedId) => {
    const theirs = () => trx('plans').where({organiserId: blockedId});
    // With no lock on the plan, since an invitation to it holds that while it waits for this friendship.
    await trx('planRequests').where({userId, declined: false}).whereIn('planId', theirs().select('id')).delete();
    const joined = theirs().whereIn('id', trx('planVoters').where({userId}).select('planId'));
    await changeComingPlans(context, trx, joined, async locked => {
        const me = memberOf(locked.plan, userId);
        if (me) {
            await leave({...locked, me}, userId);
        }
    });
};
