import {id, instant, Refusal, type InputOf, type Page, type Paging, type Photo} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {requireLivePlace} from '../places';
import {countRemoval, countUpload} from './limits';
import {namedPhotos, readPhotoPage} from './photoQueries';
import {deletePhotos, storePhoto} from './storageService';

export async function uploadPhoto(
    context: Context,
    actor: Actor,
    {restaurantId, clientId}: InputOf<'uploadPhoto'>,
    bytes: Buffer,
): Promise<Photo> {
    await countUpload(context, actor.id);
    await requireLivePlace(context.db, restaurantId);
    return storePhoto(context, {restaurantId, clientId, uploaderId: actor.id, source: 'community'}, bytes);
}

export async function removePhoto(context: Context, actor: Actor, input: InputOf<'removePhoto'>): Promise<void> {
    await countRemoval(context, actor.id);
    await context.db.transaction(async trx => {
        const own = trx('photos').where({id: input.id, uploaderId: actor.id});
        if (!(await deletePhotos(context, trx, own))) {
            throw new Refusal('NOT_FOUND', 'This photo isn’t among yours. It may be deleted already.');
        }
    });
}

/** Narrows photos, as `p`, to those of places that this person shared as a diner. */
export function sharedBy(photos: Knex.QueryBuilder, userId: string): Knex.QueryBuilder {
    return photos.where({'p.uploaderId': userId, 'p.source': 'community'}).whereNotNull('p.restaurantId');
}

export function listMyPhotos(context: Context, actor: Actor, paging: Paging): Promise<Page<Photo>> {
    return readPhotoPage(
        context,
        sharedBy(namedPhotos(context.db), actor.id),
        {direction: 'desc', columns: {'p.createdAt': instant(), 'p.id': id()}},
        paging,
    );
}
