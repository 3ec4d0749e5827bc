import {eraseNoticesFrom} from '../../notifications';
import type {LockedPlan} from '../planQueries';

/** With the organiser's warning and the note of which place was passed over: what a place lacks would give a need away. */
export async function eraseNeeds({trx, plan}: LockedPlan): Promise<void> {
    if (Object.keys(plan.planNeeds).length > 0) {
        await trx('appliedNeeds').where({planId: plan.id}).delete();
    }
    await eraseNoticesFrom(trx, [plan.id]);
    if (plan.finalCount?.passedOverId) {
        await trx('plans')
            .where({id: plan.id})
            .update({finalCount: {...plan.finalCount, passedOverId: undefined}});
    }
}
