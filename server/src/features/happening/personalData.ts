import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {postRows} from './posts/postQueries';

export const personalData: PersonalData = {
    tables: ['posts'],

    async export({db}, authorId) {
        const placeName = db('restaurants').where('id', db.ref('posts.restaurantId')).select('name').as('placeName');
        const posts = postRows(db).where({authorId}).select(placeName);
        return {sections: {posts: eachRow(posts, ['createdAt', 'id'])}};
    },

    async hide(_context, trx, authorId) {
        await trx('posts').where({authorId}).delete();
    },
};
