import {compact} from 'es-toolkit';
import type {ReportedCopy, ReportTarget} from '../../platform/reportTarget';
import {updatePlace} from './editing/editQueries';
import type {PlaceRow} from './tables';

/** Wrong details are nobody's offence, so the copy names no author to suspend. */
export function copyOfPlace({id, name, address}: Pick<PlaceRow, 'id' | 'name' | 'address'>): ReportedCopy {
    return {text: compact([name, address]).join('\n'), authorId: null, restaurantId: id};
}

export const placeReportTarget: ReportTarget = {
    async copy({db}, _reporter, id) {
        const place = await db('restaurants').where({id, status: 'live'}).first('id', 'name', 'address');
        return place && copyOfPlace(place);
    },

    setHidden: (_context, trx, id, hidden) => updatePlace(trx, id, {status: hidden ? 'hidden' : 'live'}),
};
