import type {FeedItem, Post} from '@sevenish/contract';
import {toPhotoSummary, type StoredPhoto} from '../../places';
import type {DueCard} from '../sponsored/placement';
import {toPost} from './shownQueries';

type CountedPhoto = StoredPhoto & {count: number};

interface PhotosOfDay extends Pick<Post, 'id' | 'restaurantId' | 'date'> {
    kind: 'photos';
    photos: [CountedPhoto, ...CountedPhoto[]];
}

export type Entry = (Post | PhotosOfDay) & {rank: number};

type ItemFields = Omit<FeedItem, 'place'>;

const NO_POST = {body: '', startsAt: null, endsAt: null, startTime: null, endTime: null, weekly: false};

export function toEntryItem(row: Entry, areaName: string): ItemFields {
    if (row.kind !== 'photos') {
        return Object.assign(toPost(row), {areaName});
    }
    const {kind, restaurantId, date, photos} = row;
    const [{id, count}] = photos;
    const title = count === 1 ? 'A new photo' : `${count} new photos`;
    return {
        id,
        restaurantId,
        kind,
        title,
        date,
        ...NO_POST,
        areaName,
        photos: photos.map(toPhotoSummary),
        photoCount: count,
    };
}

/** A card takes the date of the item before it, so that it falls under the same heading. */
export function toSponsoredItem({id, restaurantId, headline}: DueCard, date: string, areaName: string): ItemFields {
    return {id, restaurantId, kind: 'sponsored', title: headline, date, ...NO_POST, areaName, headline};
}
