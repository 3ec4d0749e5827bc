import type {ReportedCopy, ReportTarget} from '../../platform/reportTarget';
import {lockPlaces} from '../places';
import {refreshPostEntries} from './feed/entryQueries';
import type {PostRow} from './tables';

const STATES = {live: 'shown', held: 'waiting', hidden: 'hidden'} as const;

export function copyOfPost({title, body, authorId, restaurantId}: PostRow): ReportedCopy {
    return {text: `${title}\n${body}`.trim(), authorId, restaurantId};
}

export const postReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const post = await db('posts').where({id, state: 'live'}).first();
        return post && copyOfPost(post);
    },

    async present(db, ids) {
        const posts = await db('posts').whereIn('id', ids);
        return posts.map(post => ({id: post.id, state: STATES[post.state], text: copyOfPost(post).text}));
    },

    async setHidden(_context, trx, id, hidden) {
        const post = () => trx('posts').where({id});
        await lockPlaces(trx, await post().pluck<string[]>('restaurant_id'));
        await post().update({state: hidden ? 'hidden' : 'live'});
        await refreshPostEntries(trx, [id]);
    },
};

export const adReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const card = await db('sponsoredCards').where({id, hidden: false}).first();
        return card && {text: card.headline, authorId: null, restaurantId: card.restaurantId};
    },

    async present(db, ids) {
        const cards = await db('sponsoredCards').whereIn('id', ids).select('id', 'hidden');
        return cards.map(({id, hidden}) => ({id, state: hidden ? 'hidden' : 'shown'}));
    },

    async setHidden(_context, trx, id, hidden) {
        await trx('sponsoredCards').where({id}).update({hidden});
    },
};
