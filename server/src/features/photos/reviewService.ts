import {randomUUID} from 'node:crypto';
import type {PhotoRejection} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {ReportTarget} from '../../platform/feature';
import {lockPlacesOf, refreshAppearances} from './appearanceQueries';
import type {PhotoRow} from './photoQueries';

export interface PhotoDecision {
    id: string;
    /** Without one, the photo is approved. */
    rejection?: PhotoRejection;
}

/**
 * Decides pending photos, and gives the ids of those that it decided: another moderator got to the rest first.
 * The caller has checked that a moderator is acting.
 */
export async function reviewPhotos(
    {clock}: Context,
    trx: Knex.Transaction,
    decisions: PhotoDecision[],
): Promise<{reviewId: string; decidedIds: string[]}> {
    const reviewId = randomUUID();
    const ids = decisions.map(decision => decision.id);
    await lockPlacesOf(trx, trx('photos').whereIn('id', ids));
    const {rows} = await trx.raw<{rows: PhotoRow[]}>(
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
    await refreshAppearances(trx, rows);
    return {reviewId, decidedIds: rows.map(photo => photo.id)};
}

/** Puts a review's photos back in the queue, except any that a later decision has changed, and gives their ids. */
export async function undoPhotoReview(_context: Context, trx: Knex.Transaction, reviewId: string): Promise<string[]> {
    await lockPlacesOf(trx, trx('photos').where({reviewId}));
    const photos: PhotoRow[] = await trx('photos')
        .where({reviewId})
        .update({state: 'pending', rejectionReason: null, approvedAt: null, reviewId: null}, '*');
    await refreshAppearances(trx, photos);
    return photos.map(photo => photo.id);
}

const SHOWN = {state: 'approved', rejectionReason: null};
const TAKEN_DOWN = {state: 'rejected', rejectionReason: 'reported'};

export const photoReports: ReportTarget = {
    async copy({db}, _reporter, id) {
        const photo: PhotoRow | undefined = await db('photos').where({id, state: 'approved'}).first();
        return photo && {text: '', authorId: photo.uploaderId, restaurantId: photo.restaurantId, photoId: id};
    },

    async setHidden(_context, trx, id, hidden) {
        const [from, to] = hidden ? [SHOWN, TAKEN_DOWN] : [TAKEN_DOWN, SHOWN];
        const photo = trx('photos')
            .where({id, ...from})
            .whereNotNull('approvedAt');
        await lockPlacesOf(trx, photo);
        await refreshAppearances(trx, await photo.update({...to, reviewId: null}, '*'));
    },
};
