import {PEOPLE_LINK, planLink, Refusal, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import type {Hooks} from '../../../platform/hooks';
import {isUntold} from '../../notifications';
import {changeAsMember, changeAsOrganiser, changeComingPlans, type PlanChange} from '../changeService';
import {isAbsent} from '../needs/pooling';
import {addLine, asGroupMember, NO_LONGER_IN, tellMembers, tellOthers, type PlanNoticeKind} from '../notices';
import type {LockedPlan, Voter} from '../planQueries';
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

/** How to tell a member who is about to be put out. One who has yet to hear of the plan needs no mail. */
export async function removalKindFor({trx, plan}: LockedPlan, member: Voter): Promise<PlanNoticeKind> {
    const {userId, rsvp, votes, availability} = member;
    if (rsvp ? !isAbsent(member) : Object.keys({...votes, ...availability}).length > 0) {
        return 'removal';
    }
    const invitation = {userId: userId!, subject: planLink(plan.id), kind: 'invitation'};
    return (await isUntold(trx, invitation)) ? 'departure' : 'disinvitation';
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
        const member = memberOf(change.plan, userId);
        if (member) {
            const kind = await removalKindFor(change, member);
            await removeMember(change, userId, {byOrganiser: true});
            await addLine(change, 'was removed', {id: userId});
            await tellMembers(change, {kind, body: NO_LONGER_IN, link: PEOPLE_LINK}, [{userId}]);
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
