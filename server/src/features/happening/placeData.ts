import type {PlaceData} from '../../platform/feature';
import {refreshPostEntries} from './feed/entryQueries';

export const placeData: PlaceData = {
    tables: ['posts', 'feed_entries', 'sponsored_cards'],
    async merge(_context, trx, {keptId, goneId}) {
        await trx('sponsoredCards').where({restaurantId: goneId}).update({restaurantId: keptId});
        const posts = await trx('posts').where({restaurantId: goneId}).update({restaurantId: keptId}, ['id']);
        await refreshPostEntries(
            trx,
            posts.map(post => post.id),
        );
        await trx.raw(
            `with photo_days as (delete from feed_entries where restaurant_id = :goneId returning date, end_minute)
            insert into feed_entries (restaurant_id, area_id, time_zone, kind, date, end_minute)
            select id, area_id, time_zone, 'photos', date, end_minute from photo_days, restaurants where id = :keptId
            on conflict do nothing`,
            {keptId, goneId},
        );
    },
};
