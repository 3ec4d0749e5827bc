import {ENTRIES, POST_IS_SHOWN} from './shownQueries';

/**
 * SQL for the title of a special that is on at some point of a meal: a lunch special is no use to a dinner. The place
 * and the start are columns of the outer query, which binds `TIER_VALUES`.
 */
export function specialDuring(placeId: string, startsAt: string, minutes: number): string {
    const day = `cast(${startsAt} at time zone 'UTC' as date)`;
    return `(
        select post.title from ${ENTRIES} join posts as post on post.id = entry.post_id
        where entry.restaurant_id = ${placeId} and ${POST_IS_SHOWN}
            and entry.kind = 'special' and entry.date between ${day} - 2 and ${day} + 1
            and entry.day_starts_at <= ${startsAt} and entry.ends_at > ${startsAt}
            and coalesce(entry.starts_at, entry.day_starts_at) < ${startsAt} + interval '${minutes} minutes'
        order by entry.date, entry.rank, entry.id limit 1
    )`;
}
