import {choice, countOf, id, parse, Refusal, type PhotoRejection, type PhotoSize} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {array, object} from 'yup';
import {alreadyDecided} from '../../features/moderation';
import {
    latestOwnReview,
    listPendingPhotos,
    listReviewedPhotos,
    readAnyPhoto,
    reviewPhotos,
    undoPhotoReview,
} from '../../features/photos';
import {listOf, textOf} from '../parsers/values';
import {Action, Form} from '../parts/Form';
import {Empty, Paged} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {asLogged, type Outcome, type RequestContext} from '../requestContext';
import {PhotoGrid, photoTitle, REJECTION_LABELS, WholePhoto} from './PhotoGrid';

const QUEUE = {href: '/console/photos', label: 'Photos'};
const PHOTOS_PER_PAGE = 60;

const decisionsSchema = array(
    object({id: id().required(), rejection: choice(Object.keys(REJECTION_LABELS) as PhotoRejection[])}),
).required();

export async function queue({context, actor, paging}: RequestContext): Promise<ReactElement> {
    const [page, latest] = await Promise.all([
        listPendingPhotos(context, actor, {...paging, limit: PHOTOS_PER_PAGE}),
        latestOwnReview(context, actor),
    ]);
    const lead = (
        <>
            Oldest first. Uploaders see why you reject a photo.{' '}
            <span className="wide-only">
                Click a photo or use the arrow keys. <kbd>Space</kbd> enlarges it, and <kbd>U</kbd> undoes.
            </span>
        </>
    );
    const empty = <Empty title="No photos are waiting">Photos of places and profile photos arrive here.</Empty>;
    return (
        <Screen title="Photos" lead={page.items.length > 0 && lead} wide>
            {latest && (
                <Form to={`${QUEUE.href}/reviews/${latest.reviewId}`} className="undo">
                    <button className="plain">Undo my last review</button>
                </Form>
            )}
            <Paged page={page} empty={empty} first="Back to the oldest" next="Leave these to someone else">
                <PhotoGrid photos={page.items} />
            </Paged>
        </Screen>
    );
}

export async function decide({context, actor, form}: RequestContext): Promise<Outcome> {
    const shown = uniq(listOf(form, 'shown'));
    const decisions = parse(
        decisionsSchema,
        shown.map(photoId => ({id: photoId, rejection: textOf(form, photoId) || undefined})),
    );
    const {decidedIds, log} = await reviewPhotos(context, actor, decisions);
    if (!log) {
        throw alreadyDecided();
    }
    const missed = decisions.length - decidedIds.length;
    const aside = missed > 0 ? ` ${countOf(missed, 'photo')} had been decided or withdrawn in the meantime.` : '';
    return {confirmation: `${log.detail}.${aside}`};
}

export async function review({context, actor, id: reviewId}: RequestContext): Promise<ReactElement> {
    const photos = await listReviewedPhotos(context, actor, reviewId);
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

export async function undo({context, actor, id: reviewId}: RequestContext): Promise<Outcome> {
    const {log} = await undoPhotoReview(context, actor, reviewId);
    if (!log) {
        throw alreadyDecided();
    }
    return asLogged({log}, QUEUE.href);
}

export function requireJpeg(bytes: Buffer | undefined): Buffer {
    if (!bytes) {
        throw new Refusal('NOT_FOUND', 'This photo isn’t available.');
    }
    return bytes;
}

export function file(size: PhotoSize): (requestContext: RequestContext) => Promise<Buffer> {
    return async ({context, actor, id: photoId}) => requireJpeg(await readAnyPhoto(context, actor, photoId, size));
}
