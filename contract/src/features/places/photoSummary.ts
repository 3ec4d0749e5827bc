import {number, object, string, type InferType} from 'yup';
import {choice, id} from '../../fields';

export const PHOTO_SIZES = ['thumbnail', 'medium', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Where an approved photo is served. It is a path, so that stored cards don't depend on the server's address. */
export function photoPath(photoId: string, size: PhotoSize): string {
    return `/photos/${photoId}/${size}.jpg`;
}

/** Where a photo, an added place or a claim stands with the moderators. */
export const reviewState = () => choice(['pending', 'approved', 'rejected']).required();
export type ReviewState = InferType<ReturnType<typeof reviewState>>;

export const photoSummarySchema = object({
    id: id().required(),
    thumbnailUrl: string().required(),
    /** A ThumbHash in base64, to show while the picture loads. */
    placeholder: string().defined(),
    /** Set on a diner's photo, so that the app can hide it from someone who has blocked them. */
    uploaderId: id(),
    /** Left out on a card, whose photos are all approved. A place also lists the caller's own that are pending. */
    state: reviewState().optional(),
});
export type PhotoSummary = InferType<typeof photoSummarySchema>;

export const placePhotoSchema = photoSummarySchema.shape({
    url: string().required(),
    mediumUrl: string().required(),
    width: number().required(),
    height: number().required(),
});
export type PlacePhoto = InferType<typeof placePhotoSchema>;
