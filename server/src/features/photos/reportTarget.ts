import type {ReportTarget} from '../../platform/reportTarget';
import {lockPlacesOf, refreshAppearances} from './appearanceQueries';

const SHOWN = {state: 'approved', rejectionReason: null} as const;
const TAKEN_DOWN = {state: 'rejected', rejectionReason: 'reported'} as const;

export const photoReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const photo = await db('photos').where({id, state: 'approved'}).first();
        return photo && {text: '', authorId: photo.uploaderId, restaurantId: photo.restaurantId, photoId: id};
    },

    async setHidden(context, trx, id, hidden) {
        const [from, to] = hidden ? [SHOWN, TAKEN_DOWN] : [TAKEN_DOWN, SHOWN];
        const photo = trx('photos')
            .where({id, ...from})
            .whereNotNull('approvedAt');
        await lockPlacesOf(trx, photo);
        await refreshAppearances(context, trx, await photo.update({...to, reviewId: null}, '*'));
    },
};
