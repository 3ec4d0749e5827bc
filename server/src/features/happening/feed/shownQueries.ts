import {tiersWith, type Post} from '@sevenish/contract';
import {isoText} from '../../../platform/database/isoText';
import {blockExists} from '../../friends';

/** Feed rows with their live places. */
export const ENTRIES = `feed_entries as entry
    join restaurants as place on place.id = entry.restaurant_id and place.status = 'live' and not place.closed_for_good`;

/** The photos behind a row of `ENTRIES`, as Place shows them to this viewer. */
export const PHOTOS_OF_THE_DAY = `photos
    where restaurant_id = entry.restaurant_id and state = 'approved'
        and approved_at >= entry.day_starts_at and approved_at < entry.ends_at
        and case source when 'owner' then place.tier = any(:photoTiers)
            else not ${blockExists(':viewerId', 'photos.uploader_id')} end`;

export const POST_IS_SHOWN = 'place.tier = any(:postTiers)';

export const IS_SHOWN = `case entry.kind
    when 'photos' then exists (select from ${PHOTOS_OF_THE_DAY}) else ${POST_IS_SHOWN} end`;

export const TIER_VALUES = {postTiers: tiersWith('posts'), photoTiers: tiersWith('headerPhotos')};

/** For `toPost`, from a feed row as `entry` and its `post`. */
export const POST_COLUMNS = `entry.id, entry.restaurant_id as "restaurantId", entry.kind, entry.date, entry.rank,
    post.title, post.body, post.start_time as "startTime", post.end_time as "endTime",
    ${isoText('entry.starts_at')} as "startsAt",
    case when post.end_time is not null then ${isoText('entry.ends_at')} end as "endsAt",
    post.last_date > post.date as weekly`;

export function toPost(row: Post): Post {
    const {id, restaurantId, kind, title, body, date, startsAt, endsAt, startTime, endTime, weekly} = row;
    return {id, restaurantId, kind, title, body, date, startsAt, endsAt, startTime, endTime, weekly};
}
