import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['addition_rejections'],
    /** Whoever added the merged-away place sees it rejected as a duplicate. */
    async merge(_context, trx, {goneId}) {
        await trx('additionRejections').insert({restaurantId: goneId, reason: 'duplicate'}).onConflict().ignore();
    },
};
