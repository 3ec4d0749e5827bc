import {MINUTES_PER_DAY} from '@sevenish/contract';
import type {Knex} from 'knex';

const minuteOf = (time: string) => `extract(epoch from cast(${time} as time)) / 60`;

/** Rebuilds the feed's rows for these posts. The caller has locked their places. */
export async function refreshPostEntries(trx: Knex.Transaction, postIds: string[]): Promise<void> {
    await trx('feedEntries').whereRaw('post_id = any(?)', [postIds]).delete();
    await trx.raw(
        `insert into feed_entries (post_id, restaurant_id, area_id, time_zone, kind, date, start_minute, end_minute)
        select posts.id, restaurant_id, area_id, time_zone, posts.kind, date + days_on, starts,
            case when ends > coalesce(starts, 0) then ends else coalesce(ends, 0) + ${MINUTES_PER_DAY} end
        from posts join restaurants on restaurants.id = restaurant_id,
            generate_series(0, last_date - date, 7) as days_on,
            lateral (select ${minuteOf('start_time')} as starts, ${minuteOf('end_time')} as ends) as minutes
        where posts.id = any(?) and state = 'live' and date + days_on <> all(skipped_dates)`,
        [postIds],
    );
}

/** Gives each place a row on the day of its newest approved photo. Which photos it shows is settled on reading. */
export async function refreshPhotoEntries(trx: Knex.Transaction, placeIds: string[]): Promise<void> {
    await trx.raw(
        `insert into feed_entries (restaurant_id, area_id, time_zone, kind, date, end_minute)
        select restaurants.id, area_id, time_zone, 'photos',
            cast(max(approved_at) at time zone time_zone as date), ${MINUTES_PER_DAY}
        from restaurants join photos on restaurant_id = restaurants.id and state = 'approved'
        where restaurants.id = any(?) group by restaurants.id
        on conflict do nothing`,
        [placeIds],
    );
}
