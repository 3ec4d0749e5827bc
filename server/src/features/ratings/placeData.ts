import type {PlaceData} from '../../platform/feature';
import {changeRatings} from './ratingQueries';

export const placeData: PlaceData = {
    tables: ['ratings'],

    /** Someone who rated both listings keeps their later rating. */
    merge: (_context, trx, {keptId, goneId}) =>
        changeRatings(trx, [keptId, goneId], async () => {
            await trx.raw(
                `delete from ratings using ratings as later
                where ratings.restaurant_id = any(:both) and later.restaurant_id = any(:both)
                    and later.user_id = ratings.user_id and (later.updated_at, later.id) > (ratings.updated_at, ratings.id)`,
                {both: [keptId, goneId]},
            );
            await trx('ratings').where({restaurantId: goneId}).update({restaurantId: keptId});
        }),
};
