import type {ReportTarget} from '../../platform/reportTarget';
import {lockPlacesOf, refreshAppearances} from './appearanceQueries';
import type {PhotoRow} from './tables';

const STATES = {approved: 'shown', pending: 'waiting', rejected: 'hidden'} as const;
const TAKEN_DOWN = {state: 'rejected', rejectionReason: 'reported'} as const;

export const photoReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const photo = await db('photos').where({id, state: 'approved'}).first();
        return photo && {text: '', authorId: photo.uploaderId, restaurantId: photo.restaurantId, photoId: id};
    },

    async present(db, ids) {
        const photos = await db('photos').whereIn('id', ids).select('id', 'state');
        return photos.map(({id, state}) => ({id, state: STATES[state]}));
    },

    async setHidden(context, trx, id, hidden) {
        const photo = trx('photos').where({id});
        await lockPlacesOf(trx, photo);
        // One whose review was undone has lost its time of approval.
        const approvedAt = trx.raw('coalesce(approved_at, ?)', [context.clock.now()]);
        const change = hidden
            ? photo.whereNot({state: 'rejected'}).update({...TAKEN_DOWN, reviewId: null})
            : photo.where(TAKEN_DOWN).update({state: 'approved', rejectionReason: null, approvedAt});
        await refreshAppearances(context, trx, await change.returning<PhotoRow[]>('*'));
    },
};
