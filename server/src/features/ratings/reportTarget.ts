import type {ReportTarget} from '../../feature';
import {changeRatings} from './averages';
import type {RatingRow} from './reading';

export const ratingReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const rating: RatingRow | undefined = await db('ratings').where({id, hidden: false}).first();
        return (
            rating && {
                text: `${'★'.repeat(rating.stars)} ${rating.text}`.trim(),
                authorId: rating.userId,
                restaurantId: rating.restaurantId,
            }
        );
    },

    async setHidden(_context, trx, id, hidden) {
        const rating = () => trx('ratings').where({id});
        await changeRatings(trx, await rating().pluck('restaurant_id'), () => rating().update({hidden, held: false}));
    },
};
