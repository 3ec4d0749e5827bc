import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['addition_rejections'],
    /** Whoever added the place that goes learns that it was listed already. */
    async merge(_context, trx, {goneId}) {
        await trx('additionRejections').insert({restaurantId: goneId, reason: 'duplicate'}).onConflict().ignore();
    },
};
