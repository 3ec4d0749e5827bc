import type {InputOf, Photo} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {requireModerator, type ConsoleActor} from '../moderation';
import {countRemoval, countUpload} from './limits';
import {namedPhotos, toPhoto} from './photoQueries';
import {deletePhotos, storePhoto} from './storageService';
import type {PhotoRow} from './tables';

const profilePhotos = (db: Knex, uploaderId: string) => db('photos').where({uploaderId, restaurantId: null});

function unusedProfilePhotos(db: Knex, userId: string): Knex.QueryBuilder {
    const inUse = db('users').where({id: userId}).whereNotNull('photoId').select('photoId');
    return profilePhotos(db, userId).whereNotIn('id', inUse);
}

/** Others see the present photo until this one is approved. Any other that the person had sent gives way to it. */
export async function uploadProfilePhoto(
    context: Context,
    actor: Actor,
    {clientId}: InputOf<'uploadProfilePhoto'>,
    bytes: Buffer,
): Promise<Photo> {
    await countUpload(context, actor.id);
    const photo = {uploaderId: actor.id, restaurantId: null, clientId, source: 'community'} as const;
    return storePhoto(context, photo, bytes, async (trx, newId) => {
        await deletePhotos(context, trx, unusedProfilePhotos(trx, actor.id).whereNot({id: newId}));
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
    await context.db.transaction(trx => deletePhotos(context, trx, profilePhotos(trx, actor.id)));
}

export async function discardUnusedProfilePhotos(context: Context, actor: Actor): Promise<void> {
    await countRemoval(context, actor.id);
    await context.db.transaction(trx => deletePhotos(context, trx, unusedProfilePhotos(trx, actor.id)));
}

/** Finds the photo even if it has since been hidden, or its account suspended. */
export async function getLastShownProfilePhoto(
    {db}: Context,
    actor: ConsoleActor,
    personId: string,
): Promise<PhotoRow | undefined> {
    requireModerator(actor);
    return profilePhotos(db, personId).whereNotNull('approvedAt').orderBy('createdAt', 'desc').first();
}
