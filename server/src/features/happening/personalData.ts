import type {PersonalData} from '../../platform/feature';
import {postRows} from './posts/postQueries';

export const personalData: PersonalData = {
    tables: ['posts'],

    async export({db}, authorId) {
        return {sections: {posts: await postRows(db).where({authorId}).orderBy('createdAt')}};
    },

    async hide(_context, trx, authorId) {
        await trx('posts').where({authorId}).delete();
    },
};
