import type {PresentTarget, ReportedCopy, ReportTarget} from '../../platform/reportTarget';
import {changeRatings} from './ratingQueries';
import {tellOfReply} from './replyNotice';
import type {Moderated, RatingRow, ReplyRow} from './tables';

export function copyOfRating(rating: Pick<RatingRow, 'stars' | 'text' | 'userId' | 'restaurantId'>): ReportedCopy {
    const {stars, text, userId, restaurantId} = rating;
    return {text: `${'★'.repeat(stars)} ${text}`.trim(), authorId: userId, restaurantId};
}

type ReplyAtPlace = ReplyRow & Pick<RatingRow, 'restaurantId'>;

export function copyOfReply({text, authorId, restaurantId}: ReplyAtPlace): ReportedCopy {
    return {text, authorId, restaurantId};
}

function stateOf({held, hidden}: Moderated): PresentTarget['state'] {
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

export const replyReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const reply = await db('ratingReplies as reply')
            .join('ratings', 'ratings.id', 'ratingId')
            .where({'reply.id': id, 'reply.hidden': false})
            .first<ReplyAtPlace | undefined>('reply.*', 'restaurantId');
        return reply && copyOfReply(reply);
    },

    async present(db, ids) {
        const replies = await db('ratingReplies').whereIn('id', ids);
        return replies.map(reply => ({id: reply.id, state: stateOf(reply), text: reply.text}));
    },

    async setHidden(context, trx, id, hidden) {
        const before = await trx('ratingReplies').where({id}).forUpdate().first();
        await trx('ratingReplies').where({id}).update({hidden, held: false});
        if (before?.held && !hidden) {
            await tellOfReply(context, trx, before);
        }
    },
};
