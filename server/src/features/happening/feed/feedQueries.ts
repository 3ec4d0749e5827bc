import {FEED_LIMITS} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {runPrepared} from '../../../platform/database/preparedReads';
import {nameKey} from '../../../platform/text/foldName';
import {unknownArea} from '../../areas';
import type {StoredCard} from '../../places';
import {dueCards, roomForCards, type DueCard} from '../sponsored/placement';
import {VIEWED_AREA} from '../viewedArea';
import type {Entry} from './feedItems';
import {afterPosition, ENTRY_ORDER} from './position';
import {ENTRIES, IS_SHOWN, PHOTOS_OF_THE_DAY, POST_COLUMNS, TIER_VALUES} from './shownQueries';

interface FeedQuery {
    areaName: string;
    viewerId: string;
    now: Date;
    from?: string;
    to?: string;
    after: {date?: string; rank: number; id: string; cards: number};
    limit: number;
}

type ItemRow = StoredCard & {fields: Entry | DueCard};
type AreaRow = {fields: {name: string; today: string}};

const PHOTOS = `case entry.kind when 'photos' then (
    select json_agg(photo) from (
        select id, placeholder, count(*) over () from ${PHOTOS_OF_THE_DAY}
        order by approved_at desc, id desc limit ${FEED_LIMITS.photosShown}
    ) as photo
) end`;

// With no day asked for, it starts yesterday, since last night's posts may still be on.
const NEXT_ENTRIES = `
    select to_json(fields) as fields, listed.card, listed.schedule
    from ${ENTRIES}
    join search_rows as listed on listed.id = entry.restaurant_id
    left join posts as post on post.id = entry.post_id
    cross join lateral (select ${POST_COLUMNS}, ${PHOTOS} as photos) as fields
    where entry.area_id = area.id and ${afterPosition('coalesce(:date, area.today - 1)')}
        and entry.date <= least(:to, coalesce(:from, area.today) + ${FEED_LIMITS.days - 1})
        and entry.ends_at > :endingAfter and ${IS_SHOWN}
    order by ${ENTRY_ORDER} limit :entryCount`;

const AREA_ENTRIES_AND_CARDS = `
    select part.* from ${VIEWED_AREA}, lateral (
        select to_json(area) as fields, null as card, null as schedule
        union all (${NEXT_ENTRIES})
        union all (${dueCards('area.id', 'area.today')})
    ) as part`;

/** All that a page of the feed needs, in one statement. It has one entry more than the page, if there is one. */
export async function readFeedRows(context: Context, {areaName, viewerId, now, from, to, after, limit}: FeedQuery) {
    const rows = await runPrepared(context, AREA_ENTRIES_AND_CARDS, {
        ...after,
        ...TIER_VALUES,
        areaKey: nameKey(areaName),
        viewerId,
        now,
        from,
        to,
        endingAfter: from ? '-infinity' : now,
        entryCount: limit + 1,
        cardCount: roomForCards(limit),
    });
    const [area, ...items] = rows as [AreaRow?, ...ItemRow[]];
    if (!area) {
        throw unknownArea();
    }
    const [cards, entries] = partition(items, ({fields}) => fields.kind === 'sponsored');
    return {area: area.fields, entries, cards};
}
