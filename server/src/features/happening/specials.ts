import type {Knex} from 'knex';
import {ENTRIES, POST_IS_SHOWN, TIER_VALUES} from './shown';

export interface Special {
    id: string;
    restaurantId: string;
    title: string;
}

/** By place, a special that is on at some point of a meal. A lunch special is no use to a dinner. */
export async function specialsDuring(
    db: Knex,
    restaurantIds: readonly string[],
    startsAt: Date,
    minutes: number,
): Promise<Map<string, Special>> {
    const {rows} = await db.raw<{rows: Special[]}>(
        `select distinct on (place.id) post.id, post.restaurant_id, post.title
        from ${ENTRIES}
        join posts as post on post.id = entry.post_id
        where entry.restaurant_id = any(:restaurantIds) and ${POST_IS_SHOWN}
            and entry.kind = 'special' and entry.date between cast(:day as date) - 2 and cast(:day as date) + 1
            and entry.ends_at > :startsAt and coalesce(entry.starts_at, entry.day_starts_at) < :endsAt
            and entry.day_starts_at <= :startsAt
        order by place.id, entry.date, entry.rank, entry.id`,
        {
            restaurantIds: [...restaurantIds],
            ...TIER_VALUES,
            day: startsAt.toISOString().slice(0, 10),
            startsAt,
            endsAt: new Date(startsAt.getTime() + minutes * 60_000),
        },
    );
    return new Map(rows.map(special => [special.restaurantId, special]));
}
