import type {InputOf, Photo} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {countRemoval, countUpload} from './limits';
import {namedPhotos, toPhoto} from './photoQueries';
import {deletePhotos, storePhoto} from './storageService';

/** Others see the present photo until this one is approved. Any other that the person had sent gives way to it. */
export async function uploadProfilePhoto(
    context: Context,
    actor: Actor,
    {clientId}: InputOf<'uploadProfilePhoto'>,
    bytes: Buffer,
): Promise<Photo> {
    await countUpload(context, actor.id);
    const own = {uploaderId: actor.id, restaurantId: null};
    return storePhoto(context, {...own, clientId, source: 'community'}, bytes, async (trx, newId) => {
        const inUse = trx('users').where({id: actor.id}).whereNotNull('photoId').select('photoId');
        await deletePhotos(context, trx, trx('photos').where(own).whereNot({id: newId}).whereNotIn('id', inUse));
    });
}

export async function getProfilePhoto(context: Context, actor: Actor): Promise<{photo: Photo | null}> {
    const row = await namedPhotos(context.db)
        .where({'p.uploaderId': actor.id, 'p.restaurantId': null})
        .orderBy('p.createdAt', 'desc')
        .first();
    return {photo: row ? toPhoto(context, row) : null};
}

export async function removeProfilePhoto(context: Context, actor: Actor): Promise<void> {
    await countRemoval(context, actor.id);
    await context.db.transaction(trx =>
        deletePhotos(context, trx, trx('photos').where({uploaderId: actor.id, restaurantId: null})),
    );
}
