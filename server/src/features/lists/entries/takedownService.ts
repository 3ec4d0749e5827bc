import type {Knex} from 'knex';
import type {Hooks} from '../../../platform/hooks';
import {addJob, enqueue, type Job} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {changeEntries} from '../listQueries';

const outdatedEntries = (db: Knex, placeIds: string[]) =>
    db('listEntries')
        .whereRaw('restaurant_id = any(?)', [placeIds])
        .whereRaw(`taken_down = (select status = 'live' from restaurants where id = restaurant_id)`);

/** A place that is taken down drops off its lists, and comes back with its notes when it is restored. */
export const reviewListsWithPlaces: Job<{placeIds: string[]; isRepeat?: boolean}> = {
    name: 'review_lists_with_places',
    async run(context, {placeIds, isRepeat}) {
        const {db} = context;
        const listIds: string[] = await outdatedEntries(db, placeIds).distinct().pluck('list_id');
        for (const listId of listIds) {
            await db.transaction(trx => {
                const entries = () => outdatedEntries(trx, placeIds).where({listId});
                return changeEntries(trx, entries(), () => entries().update({takenDown: trx.raw('not taken_down')}));
            });
        }
        // A save that still found the place live may not have committed yet.
        if (!isRepeat) {
            const runAt = fromNow(context, {minutes: 1});
            await enqueue(context, db, reviewListsWithPlaces, {placeIds, isRepeat: true}, {runAt});
        }
    },
};

/** Leaves the work to a job, since an import would hold each list's lock for as long as it runs. */
export const reviewListsLater: Hooks['placeStatusesChanged'] = async (trx, placeIds) => {
    if (placeIds.length > 0) {
        await addJob(trx, reviewListsWithPlaces, {placeIds});
    }
};
