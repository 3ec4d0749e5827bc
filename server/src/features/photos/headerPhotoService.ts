import {PHOTO_LIMITS, Refusal, type Photo} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {requireOwner, requireTier, type Owner} from '../places';
import {countRemoval, countUpload} from './limits';
import {namedPhotos, toPhoto} from './photoQueries';
import {deletePhotos, storePhoto} from './storageService';

/** A moderator has vouched for the owner, so the photo shows at once. It can be reported like any other. */
export async function addHeaderPhoto(
    context: Context,
    owner: Owner,
    restaurantId: string,
    bytes: Buffer,
): Promise<Photo> {
    await countUpload(context, owner.id);
    requireTier(await requireOwner(context.db, owner, restaurantId), 'headerPhotos');
    return storePhoto(context, {restaurantId, uploaderId: owner.id, source: 'owner'}, bytes, async trx => {
        // Checked again, since the owner may have lost the place while the photo was being encoded.
        await requireOwner(trx, owner, restaurantId);
        const ids = await trx('photos').where({restaurantId, source: 'owner'}).pluck('id');
        if (ids.length > PHOTO_LIMITS.headerPhotos) {
            throw Refusal.ofField(
                'photo',
                `A place can have ${PHOTO_LIMITS.headerPhotos} header photos. Delete one first.`,
            );
        }
    });
}

/** In the order that diners see, and with any that were taken down. */
export async function listHeaderPhotos(context: Context, owner: Owner, restaurantId: string): Promise<Photo[]> {
    await requireOwner(context.db, owner, restaurantId);
    const rows = await namedPhotos(context.db)
        .where({'p.restaurantId': restaurantId, 'p.source': 'owner'})
        .orderBy('p.approvedAt', 'desc');
    return rows.map(row => toPhoto(context, row));
}

export async function removeHeaderPhoto(
    context: Context,
    owner: Owner,
    restaurantId: string,
    id: string,
): Promise<void> {
    await countRemoval(context, owner.id);
    await requireOwner(context.db, owner, restaurantId);
    const removed = await context.db.transaction(trx =>
        deletePhotos(context, trx, trx('photos').where({id, restaurantId, source: 'owner'})),
    );
    if (!removed) {
        throw new Refusal('NOT_FOUND', 'This photo is no longer here.');
    }
}

export async function deleteHeaderPhotos(context: Context, trx: Knex.Transaction, restaurantId: string): Promise<void> {
    await deletePhotos(context, trx, trx('photos').where({restaurantId, source: 'owner'}));
}
