import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {postRows} from './posts/postQueries';

export const personalData: PersonalData = {
    tables: ['posts', 'followed_dates'],

    async export({db}, userId) {
        const placeName = db('restaurants').where('id', db.ref('posts.restaurantId')).select('name').as('placeName');
        const posts = postRows(db).where({authorId: userId}).select(placeName);
        const followedEvents = await db('followedDates')
            .where({userId})
            .orderBy('startsAt')
            .select('postId', 'startsAt');
        return {sections: {posts: eachRow(posts, ['createdAt', 'id']), followedEvents}};
    },

    async hide(_context, trx, userId) {
        await trx('posts').where({authorId: userId}).delete();
        await trx('followedDates').where({userId}).delete();
    },
};
