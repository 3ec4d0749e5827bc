import type {RawResult} from '../../../platform/database/types';
import type {Hooks} from '../../../platform/hooks';
import {addJob, type Job} from '../../../platform/jobs/queue';
import {changeComingPlans} from '../changeService';
import {savePlan} from '../editing/savePlan';
import {earliestComing} from '../rules';

/** Every change to a plan ends by checking for closed or unlisted places, so an empty change is enough. */
export const reviewPlansAtPlaces: Job<{placeIds: string[]}> = {
    name: 'review_plans_at_places',
    async run(context, {placeIds}) {
        const {db} = context;
        const planIds = await db('plans')
            .whereIn('id', db('planPlaces').whereIn('restaurantId', placeIds).select('planId'))
            .where('startsAt', '>', earliestComing(context))
            .whereNot({state: 'cancelled'})
            .pluck('id');
        for (const id of planIds) {
            await db.transaction(trx =>
                changeComingPlans(context, trx, trx('plans').where({id}), async locked => {
                    // A calendar entry holds the winner's name and address, so the revision must rise.
                    if (placeIds.some(placeId => placeId === locked.plan.winnerId)) {
                        await savePlan(locked, {});
                    }
                }),
            );
        }
    },
};

/** Leaves the work to a job, since an import would hold each plan's lock for as long as it runs. */
export const reviewPlansLater: Hooks['placesChanged'] = async (trx, changedIds) => {
    if (changedIds.length === 0) {
        return;
    }
    const {rows} = await trx.raw<RawResult<{id: string}>>(
        'select id from unnest(?::uuid[]) as id where exists (select from plan_places where restaurant_id = id)',
        [changedIds],
    );
    if (rows.length > 0) {
        await addJob(trx, reviewPlansAtPlaces, {placeIds: rows.map(({id}) => id)});
    }
};
