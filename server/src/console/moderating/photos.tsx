import {choice, id, parse, Refusal, type PhotoRejection, type PhotoSize} from '@sevenish/contract';
import {countBy, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {array, object} from 'yup';
import {fromNow} from '../../platform/time/fromNow';
import {readPhotoFile} from '../../features/photos/fileRoutes';
import {listPendingPhotos} from '../../features/photos/queue';
import {reviewPhotos, undoPhotoReview} from '../../features/photos/reviewService';
import {namedPhotos, toPhoto, type NamedPhotoRow} from '../../features/photos/photoQueries';
import {alreadyDecided} from '../../features/moderation/moderator';
import {Action, Form} from '../parts/Form';
import {countOf} from '../parts/labels';
import {Empty, Pager} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {listOf, textOf} from '../parsers/values';
import type {Outcome, RequestContext} from '../requestContext';
import {moderate} from '../../features/moderation/logService';
import {PhotoGrid, photoTitle, REJECTION_LABELS, WholePhoto} from './PhotoGrid';

const QUEUE = {href: '/console/photos', label: 'Photos'};
const PHOTOS_PER_PAGE = 60;
const UNDO_KEY_HOURS = 1;

const decisionsSchema = array(
    object({id: id().required(), rejection: choice(Object.keys(REJECTION_LABELS) as PhotoRejection[])}),
).required();

async function latestOwnReview({context, actor}: RequestContext): Promise<{reviewId: string} | undefined> {
    return context
        .db('moderationLog as entry')
        .where({moderatorEmail: actor.email})
        .where('createdAt', '>', fromNow(context, {hours: -UNDO_KEY_HOURS}))
        .whereRaw('exists (select from photos where review_id = entry.review_id)')
        .orderByRaw('created_at desc, id desc')
        .first('reviewId');
}

export async function queue(requestContext: RequestContext): Promise<ReactElement> {
    const [page, latest] = await Promise.all([
        listPendingPhotos(requestContext.context, {...requestContext.paging, limit: PHOTOS_PER_PAGE}),
        latestOwnReview(requestContext),
    ]);
    const lead = (
        <>
            Oldest first. Uploaders see why you reject a photo.{' '}
            <span className="wide-only">
                A click or the arrows pick one, <kbd>Space</kbd> enlarges it and <kbd>U</kbd> undoes.
            </span>
        </>
    );
    return (
        <Screen title="Photos" lead={page.items.length > 0 && lead} wide>
            {latest && (
                <Form to={`${QUEUE.href}/reviews/${latest.reviewId}`} className="undo">
                    <button className="plain">Undo my last review</button>
                </Form>
            )}
            {page.items.length > 0 ? (
                <PhotoGrid photos={page.items} />
            ) : (
                <Empty title="No photos are waiting">Photos of places and profile photos arrive here.</Empty>
            )}
            <Pager page={page} first="Back to the oldest" next="Leave these to someone else" />
        </Screen>
    );
}

export function decide(requestContext: RequestContext): Promise<Outcome> {
    const {context, form} = requestContext;
    const shown = uniq(listOf(form, 'shown'));
    const decisions = parse(
        decisionsSchema,
        shown.map(photoId => ({id: photoId, rejection: textOf(form, photoId) || undefined})),
    );
    return moderate(requestContext, async trx => {
        const {reviewId, decidedIds} = await reviewPhotos(context, trx, decisions);
        if (decidedIds.length === 0) {
            throw alreadyDecided();
        }
        const {approved = 0, rejected = 0} = countBy(
            decisions.filter(decision => decidedIds.includes(decision.id)),
            ({rejection}) => (rejection ? 'rejected' : 'approved'),
        );
        const detail = `${approved} approved, ${rejected} rejected`;
        const missed = decisions.length - decidedIds.length;
        const aside = missed > 0 ? ` ${countOf(missed, 'photo')} had been decided or withdrawn in the meantime.` : '';
        return {
            confirmation: `${detail}.${aside}`,
            log: {action: `Reviewed ${countOf(decidedIds.length, 'photo')}`, detail, reviewId},
        };
    });
}

export async function review({context, id: reviewId}: RequestContext): Promise<ReactElement> {
    const rows: NamedPhotoRow[] = await namedPhotos(context.db).where({reviewId}).orderBy('p.state', 'desc');
    const photos = rows.map(row => toPhoto(context, row));
    return (
        <Screen title="Photo review" back={QUEUE} wide>
            <ul className="photos">
                {photos.map(photo => (
                    <li key={photo.id}>
                        <WholePhoto id={photo.id} by={photo.uploader?.displayName} />
                        <strong>{photoTitle(photo)}</strong>
                        <p className={photo.rejectionReason ? 'error' : 'muted'}>
                            {photo.rejectionReason ?? 'Approved'}
                        </p>
                    </li>
                ))}
            </ul>
            {photos.length > 0 ? (
                <Action to={`${QUEUE.href}/reviews/${reviewId}`} label="Put them back in the queue" look="quiet" />
            ) : (
                <Empty title="Nothing is left of this review">It was undone, or its photos were removed.</Empty>
            )}
        </Screen>
    );
}

export function undo(requestContext: RequestContext): Promise<Outcome> {
    return moderate(requestContext, async trx => {
        const {length} = await undoPhotoReview(requestContext.context, trx, requestContext.id);
        if (length === 0) {
            throw alreadyDecided();
        }
        const action = `Put ${countOf(length, 'photo')} back in the queue`;
        return {next: QUEUE.href, confirmation: `${action}.`, log: {action}};
    });
}

export function requireJpeg(bytes: Buffer | undefined): Buffer {
    if (!bytes) {
        throw new Refusal('NOT_FOUND', 'This photo isn’t available.');
    }
    return bytes;
}

export function file(size: PhotoSize): (requestContext: RequestContext) => Promise<Buffer> {
    return async requestContext => requireJpeg(await readPhotoFile(requestContext.context, requestContext.id, size));
}
