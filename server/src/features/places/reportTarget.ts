import {compact} from 'es-toolkit';
import type {ReportedCopy, ReportTarget} from '../../platform/reportTarget';
import {updatePlace} from './editing/editQueries';
import type {PlaceRow} from './tables';

const STATES = {live: 'shown', pending: 'waiting', hidden: 'hidden'} as const;

/** Wrong details are nobody's offence, so the copy names no author to suspend. */
export function copyOfPlace({id, name, address}: Pick<PlaceRow, 'id' | 'name' | 'address'>): ReportedCopy {
    return {text: compact([name, address]).join('\n'), authorId: null, restaurantId: id};
}

export const placeReportTarget: ReportTarget = {
    async copy({db}, _reporter, id) {
        const place = await db('restaurants').where({id, status: 'live'}).first('id', 'name', 'address');
        return place && copyOfPlace(place);
    },

    async present(db, ids) {
        const places = await db('restaurants').whereIn('id', ids).select('id', 'status');
        return places.map(({id, status}) => ({id, state: STATES[status]}));
    },

    setHidden: (context, trx, id, hidden) => updatePlace(context, trx, id, {status: hidden ? 'hidden' : 'live'}),
};
