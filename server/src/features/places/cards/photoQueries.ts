import {photoPath, tiersWith, type PhotoSummary, type PlacePhoto, type ReviewState} from '@sevenish/contract';
import {blockExists} from '../../friends';

export interface StoredPhoto {
    id: string;
    source: 'owner' | 'community';
    state: ReviewState;
    uploaderId: string | null;
    placeholder: string;
    width: number;
    height: number;
}

const STORED_COLUMNS = 'id, source, state, placeholder, width, height, uploader_id as "uploaderId"';

const newest = (condition: string) => `
    select ${STORED_COLUMNS} from photos where restaurant_id = restaurants.id and state = 'approved' and ${condition}
    order by approved_at desc, id desc limit :count`;

// `offset 0` hides the outer query's filter and order, for which PostgreSQL would walk the whole moderation queue.
const VIEWERS_PHOTOS = 'select * from photos where restaurant_id = restaurants.id and uploader_id = :viewerId offset 0';

const UPLOADER_BLOCKED = blockExists(':viewerId', 'photos.uploader_id');

/**
 * A `photos` column for a query on `restaurants`: the owner's, if the tier allows them, and then the newest from
 * diners whom the viewer has not blocked.
 */
export const PHOTOS_COLUMN = `(
    select coalesce(json_agg(photo), '[]') from (
        (${newest(`source = 'owner' and restaurants.tier = any(:tiers)`)})
        union all (${newest(`source = 'community' and not ${UPLOADER_BLOCKED}`)})
        limit :count
    ) as photo
) as photos`;

/** A `pendingPhotos` column, with the same values: the viewer's own that wait for a moderator. */
export const PENDING_PHOTOS_COLUMN = `(
    select coalesce(json_agg(photo), '[]') from (
        select ${STORED_COLUMNS} from (${VIEWERS_PHOTOS}) as own
        where state = 'pending' order by created_at desc limit :count
    ) as photo
) as pending_photos`;

export function photosColumnValues(count: number, viewerId: string | null = null) {
    return {count, viewerId, tiers: tiersWith('headerPhotos')};
}

export function toPhotoSummary({id, source, placeholder, uploaderId}: StoredPhoto): PhotoSummary {
    const dinerId = source === 'community' ? uploaderId : null;
    return {id, thumbnailUrl: photoPath(id, 'thumbnail'), placeholder, uploaderId: dinerId ?? undefined};
}

export function toPlacePhoto(photo: StoredPhoto): PlacePhoto {
    const {id, state, width, height} = photo;
    return {
        ...toPhotoSummary(photo),
        url: photoPath(id, 'full'),
        mediumUrl: photoPath(id, 'medium'),
        state,
        width,
        height,
    };
}
