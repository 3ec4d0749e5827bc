import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {changeRatings} from './ratingQueries';

const deleteAll: PersonalData['hide'] = async (_context, trx, userId) => {
    const ratings = () => trx('ratings').where({userId});
    await changeRatings(trx, await ratings().pluck('restaurant_id'), () => ratings().delete());
};

export const personalData: PersonalData = {
    tables: ['ratings', 'rating_replies'],

    async export({db}, userId) {
        const ratings = db('ratings as r')
            .join('restaurants as place', 'place.id', 'r.restaurantId')
            .where({userId})
            .select('restaurantId', 'place.name as placeName', 'stars', 'text', 'r.priceLevel', 'hidden')
            .select('r.createdAt', 'r.updatedAt');
        const replies = db('ratingReplies').where({authorId: userId}).select('text', 'hidden', 'updatedAt');
        return {
            sections: {ratings: eachRow(ratings, ['r.createdAt', 'r.id']), ratingReplies: eachRow(replies, ['id'])},
        };
    },

    hide: deleteAll,
    // Runs again at the purge, in case a rating was being stored as the account was deleted.
    purge: deleteAll,
};
