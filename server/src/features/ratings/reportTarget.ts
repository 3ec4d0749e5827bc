import type {PresentTarget, ReportedCopy, ReportTarget} from '../../platform/reportTarget';
import {changeRatings} from './ratingQueries';
import type {RatingRow} from './tables';

export function copyOfRating(rating: Pick<RatingRow, 'stars' | 'text' | 'userId' | 'restaurantId'>): ReportedCopy {
    const {stars, text, userId, restaurantId} = rating;
    return {text: `${'★'.repeat(stars)} ${text}`.trim(), authorId: userId, restaurantId};
}

function stateOf({held, hidden}: RatingRow): PresentTarget['state'] {
    if (held) {
        return 'waiting';
    }
    return hidden ? 'hidden' : 'shown';
}

export const ratingReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const rating = await db('ratings').where({id, hidden: false}).first();
        return rating && copyOfRating(rating);
    },

    async present(db, ids) {
        const ratings = await db('ratings').whereIn('id', ids);
        return ratings.map(rating => ({id: rating.id, state: stateOf(rating), text: copyOfRating(rating).text}));
    },

    async setHidden(_context, trx, id, hidden) {
        const rating = () => trx('ratings').where({id});
        await changeRatings(trx, await rating().pluck('restaurant_id'), () => rating().update({hidden, held: false}));
    },
};
