import {compact} from 'es-toolkit';
import type {ReportTarget} from '../../feature';
import {updateRestaurant} from './editRestaurants';

export const placeReportTarget: ReportTarget = {
    async copy({db}, _reporter, id) {
        const place = await db('restaurants').where({id, status: 'live'}).first('name', 'address');
        // Wrong details are nobody's offence, so the report names no author to suspend.
        return place && {text: compact([place.name, place.address]).join('\n'), authorId: null, restaurantId: id};
    },

    setHidden: (_context, trx, id, hidden) => updateRestaurant(trx, id, {status: hidden ? 'hidden' : 'live'}),
};
