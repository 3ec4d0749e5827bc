import {eraseNoticesFrom} from '../../notifications';
import type {LockedPlan} from '../planQueries';

/** Also erases the organiser's warning and which place was passed over, since those would reveal a need. */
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
