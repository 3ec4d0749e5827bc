import {PLAN_LIMITS, Refusal} from '@sevenish/contract';
import {addToGroup, removeFromGroup} from '../../chat';
import {keepFitAsItIs, withdrawNeeds} from '../needs/storing';
import {withdrawFromMembers} from '../notices';
import type {LockedPlan} from '../planQueries';
import {memberOf, userIdsOf} from '../rules';

/** The caller has checked that none of these people is in the plan. */
export async function addMembers({trx, plan}: LockedPlan, userIds: string[]): Promise<void> {
    const {id: planId, startsAt} = plan;
    const present = userIdsOf(plan.voters).length;
    if (present + userIds.length > PLAN_LIMITS.members) {
        const message = `A plan takes ${PLAN_LIMITS.friends} members besides you, and this one has ${present - 1}.`;
        throw new Refusal('CONFLICT', message, {friendIds: message});
    }
    await trx('planVoters').insert(userIds.map(userId => ({planId, userId, startsAt})));
    await trx('planRequests').where({planId}).whereIn('userId', userIds).delete();
    await addToGroup(
        trx,
        planId,
        userIds.map(id => ({id})),
    );
}

export async function removeMember(locked: LockedPlan, userId: string, {byOrganiser = false} = {}): Promise<void> {
    const {trx, plan} = locked;
    const member = memberOf(plan, userId);
    if (member) {
        await (byOrganiser ? keepFitAsItIs : withdrawNeeds)(locked, member);
    }
    await trx('planVoters').where({planId: plan.id, userId}).delete();
    await removeFromGroup(trx, plan.id, [userId]);
    await withdrawFromMembers(locked, [{userId}]);
}
