import {randomUUID} from 'node:crypto';
import {
    countOf,
    id,
    instant,
    type Page,
    type Paging,
    type Photo,
    type PhotoRejection,
    type PhotoSize,
} from '@sevenish/contract';
import {countBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {RawResult} from '../../platform/database/types';
import {fromNow} from '../../platform/time/fromNow';
import {moderate, requireModerator, type ConsoleActor, type Decision} from '../moderation';
import {lockPlacesOf, refreshAppearances} from './appearanceQueries';
import {readPhotoFile} from './files';
import {namedPhotos, readPhotoPage, toPhoto} from './photoQueries';
import type {PhotoRow} from './tables';

const UNDO_KEY_HOURS = 1;

export interface PhotoDecision {
    id: string;
    /** Without one, the photo is approved. */
    rejection?: PhotoRejection;
}

/** What waits for a moderator, oldest first. `readAnyPhoto` gives the pictures, which their addresses would refuse. */
export async function listPendingPhotos(context: Context, actor: ConsoleActor, paging: Paging): Promise<Page<Photo>> {
    requireModerator(actor);
    return readPhotoPage(
        context,
        namedPhotos(context.db).where('p.state', 'pending'),
        {direction: 'asc', columns: {'p.createdAt': instant(), 'p.id': id()}},
        paging,
    );
}

/** The JPEG of a photo in any state. */
export async function readAnyPhoto(
    context: Context,
    actor: ConsoleActor,
    photoId: string,
    size: PhotoSize,
): Promise<Buffer | undefined> {
    requireModerator(actor);
    return readPhotoFile(context, photoId, size);
}

async function decidePending(
    {clock}: Context,
    trx: Knex.Transaction,
    reviewId: string,
    decisions: PhotoDecision[],
): Promise<PhotoRow[]> {
    const ids = decisions.map(decision => decision.id);
    await lockPlacesOf(trx, trx('photos').whereIn('id', ids));
    const {rows} = await trx.raw<RawResult<PhotoRow>>(
        `with waiting as (
            select id, rejection from photos
            join unnest(cast(:ids as uuid[]), cast(:rejections as text[])) as decision (id, rejection) using (id)
            where state = 'pending' order by id for no key update of photos
        )
        update photos set review_id = :reviewId, rejection_reason = rejection,
            state = case when rejection is null then 'approved' else 'rejected' end,
            approved_at = case when rejection is null then cast(:now as timestamptz) end
        from waiting where photos.id = waiting.id returning photos.*`,
        {
            ids,
            rejections: decisions.map(decision => decision.rejection ?? null),
            reviewId,
            now: clock.now(),
        },
    );
    return rows;
}

/** Decides pending photos, and gives the ids of those that it decided: another moderator got to the rest first. */
export function reviewPhotos(
    context: Context,
    actor: ConsoleActor,
    decisions: PhotoDecision[],
): Promise<{reviewId: string; decidedIds: string[]; log: Decision | null}> {
    return moderate(context, actor, async trx => {
        const reviewId = randomUUID();
        const decided = await decidePending(context, trx, reviewId, decisions);
        await refreshAppearances(context, trx, decided);
        const {approved = 0, rejected = 0} = countBy(decided, photo => photo.state);
        const detail = `${approved} approved, ${rejected} rejected`;
        return {
            reviewId,
            decidedIds: decided.map(photo => photo.id),
            log: decided.length > 0 ? {action: `Reviewed ${countOf(decided.length, 'photo')}`, detail, reviewId} : null,
        };
    });
}

/** Puts a review's photos back in the queue, except any that a later decision has changed. */
export function undoPhotoReview(
    context: Context,
    actor: ConsoleActor,
    reviewId: string,
): Promise<{photoIds: string[]; log: Decision | null}> {
    return moderate(context, actor, async trx => {
        await lockPlacesOf(trx, trx('photos').where({reviewId}));
        const photos = await trx('photos')
            .where({reviewId})
            .update({state: 'pending', rejectionReason: null, approvedAt: null, reviewId: null})
            .returning<PhotoRow[]>('*');
        await refreshAppearances(context, trx, photos);
        const action = `Put ${countOf(photos.length, 'photo')} back in the queue`;
        return {photoIds: photos.map(photo => photo.id), log: photos.length > 0 ? {action} : null};
    });
}

export async function listReviewedPhotos(context: Context, actor: ConsoleActor, reviewId: string): Promise<Photo[]> {
    requireModerator(actor);
    const rows = await namedPhotos(context.db).where({reviewId}).orderBy('p.state', 'desc');
    return rows.map(row => toPhoto(context, row));
}

/** The review that this moderator can undo with one key. */
export async function latestOwnReview(context: Context, actor: ConsoleActor): Promise<{reviewId: string} | undefined> {
    requireModerator(actor);
    return context
        .db('moderationLog as entry')
        .where({moderatorEmail: actor.email})
        .where('createdAt', '>', fromNow(context, {hours: -UNDO_KEY_HOURS}))
        .whereRaw('exists (select from photos where review_id = entry.review_id)')
        .orderByRaw('created_at desc, id desc')
        .first('reviewId');
}
