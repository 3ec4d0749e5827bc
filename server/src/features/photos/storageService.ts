import {randomUUID} from 'node:crypto';
import {PHOTO_SIZES, Refusal, type Photo} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {isUniqueViolation} from '../../platform/database/connect';
import {enqueue} from '../../platform/jobs/queue';
import {removeMedia} from '../../platform/jobs/removeMedia';
import {fromNow} from '../../platform/time/fromNow';
import {lockPlacesOf, refreshAppearances} from './appearanceQueries';
import {encodePhoto} from './encoding';
import {mediaKey, mediaKeys} from './files';
import {namedPhotos, toPhoto} from './photoQueries';
import {removeUnusedCopies} from './reportedCopies';
import type {PhotoRow} from './tables';

// By then, a request that wrote a file has also written its row, or never will.
const ABANDONED_AFTER = {hours: 1};

export interface NewPhoto extends Pick<PhotoRow, 'restaurantId' | 'source'> {
    uploaderId: string;
    clientId?: string;
}

type FollowUp = (trx: Knex.Transaction, photoId: string) => Promise<void>;

async function insertPhoto(context: Context, photo: NewPhoto, bytes: Buffer, followUp?: FollowUp): Promise<void> {
    const {db, media, clock} = context;
    const {files, ...shape} = await encodePhoto(photo.uploaderId, bytes);
    const id = randomUUID();
    const key = `photos/${id.slice(0, 2)}/${id}`;
    const createdAt = clock.now();
    const review = photo.source === 'owner' ? {state: 'approved' as const, approvedAt: createdAt} : {};

    // The files' removal is queued before they are written and cancelled when the row commits, so a crash leaves none.
    const leftovers = {keys: mediaKeys(key)};
    await enqueue(context, db, removeMedia, leftovers, {key, runAt: fromNow(context, ABANDONED_AFTER)});
    try {
        for (const size of PHOTO_SIZES) {
            await media.put(mediaKey(key, size), files[size]);
        }
        await db.transaction(async trx => {
            await trx('photos').insert({id, key, createdAt, ...photo, ...shape, ...review});
            if (photo.source === 'owner') {
                await refreshAppearances(context, trx, [photo]);
            }
            await followUp?.(trx, id);
            await enqueue(context, trx, removeMedia, {keys: []}, {key});
        });
    } catch (error) {
        if (error instanceof Refusal || isUniqueViolation(error)) {
            await enqueue(context, db, removeMedia, leftovers, {key});
        }
        throw error;
    }
}

/** Stores a photo once for each client id. `followUp` runs in the transaction that inserts it, and may refuse. */
export async function storePhoto(
    context: Context,
    photo: NewPhoto,
    bytes: Buffer,
    followUp?: FollowUp,
): Promise<Photo> {
    const {uploaderId, clientId = randomUUID()} = photo;
    const find = () => namedPhotos(context.db).where({'p.uploaderId': uploaderId, 'p.clientId': clientId}).first();
    if (!(await find())) {
        await insertPhoto(context, {...photo, clientId}, bytes, followUp).catch(error => {
            if (!isUniqueViolation(error)) {
                throw error;
            }
        });
    }
    const stored = await find();
    if (!stored) {
        throw new Refusal('CONFLICT', 'This photo was replaced or deleted as it arrived.');
    }
    return toPhoto(context, stored);
}

/** Deletes the photos that a query selects, and then their files. */
export async function deletePhotos(
    context: Context,
    trx: Knex.Transaction,
    photos: Knex.QueryBuilder,
): Promise<number> {
    await lockPlacesOf(trx, photos);
    const deleted: PhotoRow[] = await photos.delete('*');
    if (deleted.length > 0) {
        await refreshAppearances(context, trx, deleted);
        await enqueue(context, trx, removeMedia, {keys: deleted.flatMap(photo => mediaKeys(photo.key))});
        const photoIds = deleted.map(photo => photo.id);
        await enqueue(context, trx, removeUnusedCopies, {photoIds}, {runAt: fromNow(context, ABANDONED_AFTER)});
    }
    return deleted.length;
}
