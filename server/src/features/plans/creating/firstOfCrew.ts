import type {Hooks} from '../../../platform/hooks';
import {lockPlan} from '../planQueries';
import {requireMember} from '../rules';

/** A plan that already has a crew keeps it silently. A refusal would reveal a crew that the maker isn't in. */
export const becomeFirstOfCrew: Hooks['crewMadeFromPlan'] = async (trx, {crewId, planId, makerId}) => {
    requireMember(await lockPlan(trx, planId), makerId);
    await trx('plans').where({id: planId, crewId: null}).update({crewId});
};
