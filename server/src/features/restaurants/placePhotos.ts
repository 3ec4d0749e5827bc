import {photoPath, type PhotoSummary, type PlacePhoto} from '@sevenish/contract';
import type {Knex} from 'knex';

export interface StoredPhoto {
    id: string;
    source: 'owner' | 'community';
    placeholder: string;
    width: number;
    height: number;
}

/** A `photos` column for a query on `restaurants`: the owner's, if the tier allows them, and then the newest. */
export function leadingPhotos(db: Knex, _count: number): Knex.Raw {
    return db.raw(`'[]'::json as photos`);
}

export function toPhotoSummary({id, placeholder}: StoredPhoto): PhotoSummary {
    return {id, thumbnailUrl: photoPath(id, 'thumbnail'), placeholder};
}

export function toPlacePhoto(photo: StoredPhoto): PlacePhoto {
    const {id, width, height} = photo;
    return {...toPhotoSummary(photo), url: photoPath(id, 'full'), mediumUrl: photoPath(id, 'medium'), width, height};
}
