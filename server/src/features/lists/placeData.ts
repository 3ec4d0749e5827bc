import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['saved_places'],
    async merge(_context, trx, {keptId, goneId}) {
        const savedBoth = trx('savedPlaces').where({restaurantId: keptId}).select('userId');
        await trx('savedPlaces').where({restaurantId: goneId}).whereIn('userId', savedBoth).delete();
        await trx('savedPlaces').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};
