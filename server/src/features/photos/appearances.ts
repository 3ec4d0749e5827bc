import {compact, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import {refreshSearchRows} from '../search/searchRows';
import type {PhotoRow} from './rows';

/** Brings result cards and avatars in line with photos that have changed state or gone. */
export async function refreshAppearances(
    trx: Knex.Transaction,
    changed: Pick<PhotoRow, 'restaurantId' | 'uploaderId'>[],
): Promise<void> {
    const userIds = compact(changed.filter(photo => !photo.restaurantId).map(photo => photo.uploaderId));
    if (userIds.length > 0) {
        await trx('users').whereIn('id', userIds).orderBy('id').forNoKeyUpdate().select('id');
        const newestApproved = trx('photos')
            .where({uploaderId: trx.ref('users.id'), restaurantId: null, state: 'approved'})
            .orderBy('createdAt', 'desc')
            .limit(1)
            .select('id');
        await trx('users').whereIn('id', userIds).update({photoId: newestApproved});
    }
    await refreshSearchRows(trx, uniq(compact(changed.map(photo => photo.restaurantId))));
}
