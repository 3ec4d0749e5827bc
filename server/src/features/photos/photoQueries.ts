import {PHOTO_REJECTIONS, photoPath, type Page, type Paging, type Photo, type PhotoSize} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {readPage, type PageOrder} from '../../platform/database/paging';
import type {Query} from '../../platform/database/types';
import {publicAddress} from '../../platform/http/addresses';
import {toPerson} from '../accounts';
import type {PhotoRow} from './tables';

export interface NamedPhotoRow extends PhotoRow {
    placeName: string;
    uploaderName: string;
    uploaderPhotoId: string | null;
}

/** Photos, as `p`, with the names of their places and uploaders. */
export function namedPhotos(db: Knex): Query<NamedPhotoRow> {
    return db('photos as p')
        .leftJoin('restaurants as place', 'place.id', 'p.restaurantId')
        .leftJoin('users as uploader', 'uploader.id', 'p.uploaderId')
        .select(
            'p.*',
            'place.name as placeName',
            'uploader.displayName as uploaderName',
            'uploader.photoId as uploaderPhotoId',
        );
}

export function toPhoto(context: Context, row: NamedPhotoRow): Photo {
    const {id, source, state, width, height, placeholder, createdAt, restaurantId, uploaderId} = row;
    const address = (size: PhotoSize) => publicAddress(context, photoPath(id, size));
    return {
        id,
        place: restaurantId ? {id: restaurantId, name: row.placeName} : null,
        uploader:
            uploaderId && source === 'community'
                ? toPerson({id: uploaderId, displayName: row.uploaderName, photoId: row.uploaderPhotoId})
                : null,
        source,
        state,
        rejectionReason: row.rejectionReason && PHOTO_REJECTIONS[row.rejectionReason],
        url: address('full'),
        mediumUrl: address('medium'),
        thumbnailUrl: address('thumbnail'),
        placeholder,
        width,
        height,
        createdAt,
    };
}

export async function readPhotoPage(
    context: Context,
    photos: Knex.QueryBuilder,
    order: PageOrder,
    paging: Paging,
): Promise<Page<Photo>> {
    const {items, nextCursor} = await readPage<NamedPhotoRow>(photos, order, paging);
    return {items: items.map(row => toPhoto(context, row)), nextCursor};
}
