import {compact, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import {refreshPhotoEntries} from '../happening/feed/entryQueries';
import {refreshSearchRows} from '../places/searchRow/searchRowQueries';
import type {PhotoRow} from './photoQueries';

/** Comes before any change to these photos. Whoever holds a place may want its photos next, and the two would deadlock. */
export async function lockPlacesOf(trx: Knex.Transaction, photos: Knex.QueryBuilder): Promise<void> {
    const placeIds = photos.clone().select('restaurantId');
    await trx('restaurants').whereIn('id', placeIds).orderBy('id').forNoKeyUpdate().select('id');
}

/** Brings result cards, the feed and avatars in line with photos that have changed state or gone. */
export async function refreshAppearances(
    trx: Knex.Transaction,
    changed: Pick<PhotoRow, 'restaurantId' | 'uploaderId'>[],
): Promise<void> {
    const userIds = compact(changed.filter(photo => !photo.restaurantId).map(photo => photo.uploaderId));
    if (userIds.length > 0) {
        await trx('users').whereIn('id', userIds).orderBy('id').forNoKeyUpdate().select('id');
        // When a photo is taken down, the one that it replaced must not come back.
        const newestApproved = trx('photos')
            .where({uploaderId: trx.ref('users.id'), restaurantId: null})
            .whereNotNull('approvedAt')
            .orderBy('createdAt', 'desc')
            .limit(1)
            .select(trx.raw(`case when state = 'approved' then id end`));
        await trx('users').whereIn('id', userIds).update({photoId: newestApproved});
    }
    const placeIds = uniq(compact(changed.map(photo => photo.restaurantId)));
    await refreshSearchRows(trx, placeIds);
    await refreshPhotoEntries(trx, placeIds);
}
