import type {Hooks} from '../../../platform/hooks';
import {lockPlan} from '../planQueries';
import {requireMember} from '../rules';

/** A plan that has a crew keeps it. That is no refusal, which would tell the maker of a crew that they aren't in. */
export const becomeFirstOfCrew: Hooks['crewMadeFromPlan'] = async (trx, {crewId, planId, makerId}) => {
    requireMember(await lockPlan(trx, planId), makerId);
    await trx('plans').where({id: planId, crewId: null}).update({crewId});
};
