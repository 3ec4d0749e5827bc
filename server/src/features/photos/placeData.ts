import type {PlaceData} from '../../platform/feature';
import {runHooks} from '../../platform/hooks';

export const placeData: PlaceData = {
    tables: ['photos'],
    async merge(context, trx, {keptId, goneId}) {
        await trx('photos').where({restaurantId: goneId}).update({restaurantId: keptId});
        await runHooks(context, 'placePhotosChanged', trx, [keptId]);
    },
};
