import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['venue_blocks'],
    async merge(_context, trx, {keptId, goneId}) {
        const blockedBoth = trx('venueBlocks').where({restaurantId: keptId}).select('userId');
        await trx('venueBlocks').where({restaurantId: goneId}).whereIn('userId', blockedBoth).delete();
        await trx('venueBlocks').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};
