import {compact} from 'es-toolkit';
import type {ReportTarget} from '../../platform/reportTarget';
import {changeGroup} from '../chat';
import {announceChange} from '../notifications';
import {withdrawFromMembers} from './notices';
import {loadPlan, lockPlan} from './planQueries';
import {memberOf, userIdsOf} from './rules';

export const planReports: ReportTarget = {
    async copy({db}, reporter, id) {
        const plan = await loadPlan(db, id);
        if (!plan || plan.hidden || !memberOf(plan, reporter.id)) {
            return undefined;
        }
        // Guests' names are left out, since they must be gone a day after the meal.
        const text = compact([plan.title, plan.note, plan.places.map(({name}) => name).join(', ')]).join('\n');
        return {text, authorId: plan.organiserId, restaurantId: null};
    },

    async present(db, ids) {
        const plans = await db('plans').whereIn('id', ids).select('id', 'hidden');
        return plans.map(({id, hidden}) => ({id, state: hidden ? 'hidden' : 'shown'}));
    },

    async setHidden(context, trx, id, hidden) {
        const plan = await lockPlan(trx, id);
        if (plan) {
            await trx('plans').where({id}).update({hidden});
            await changeGroup(trx, id, {hidden});
            await withdrawFromMembers({context, trx, plan});
            await announceChange(trx, userIdsOf(plan.voters), 'plans');
        }
    },
};
