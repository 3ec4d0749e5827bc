import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['place_edits'],
    async merge(_context, trx, {keptId, goneId}) {
        await trx('placeEdits').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};
