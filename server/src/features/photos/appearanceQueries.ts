import {compact, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {runHooks} from '../../platform/hooks';
import {setProfilePhotos} from '../accounts';
import {lockPlaces, refreshSearchRows} from '../places';
import type {PhotoRow} from './tables';

/** Call it before changing these photos. Places are always locked before their photos, to avoid deadlocks. */
export function lockPlacesOf(trx: Knex.Transaction, photos: Knex.QueryBuilder): Promise<void> {
    return lockPlaces(trx, photos.clone().select('restaurantId'));
}

/** Brings result cards, the feed and avatars in line with photos that have changed state or gone. */
export async function refreshAppearances(
    context: Context,
    trx: Knex.Transaction,
    changed: Pick<PhotoRow, 'restaurantId' | 'uploaderId'>[],
): Promise<void> {
    const userIds = compact(changed.filter(photo => !photo.restaurantId).map(photo => photo.uploaderId));
    if (userIds.length > 0) {
        await setProfilePhotos(trx, userIds);
    }
    const placeIds = uniq(compact(changed.map(photo => photo.restaurantId)));
    await refreshSearchRows(trx, placeIds);
    await runHooks(context, 'placePhotosChanged', trx, placeIds);
}
