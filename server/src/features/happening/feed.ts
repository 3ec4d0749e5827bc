import {addDays, daysBetween, FEED_LIMITS, PAGE_SIZE, Refusal, wholeNumber, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../context';
import {readCursor, writeCursor} from '../../database/paging';
import {JsonText} from '../../http/endpoints';
import {runPrepared} from '../search/searchPool';
import {toEntryItem, toSponsoredItem, type EntryRow} from './feedItems';
import {localDay} from './localDay';
import {AFTER_POSITION, ENTRY_ORDER, positionSchema, startOfDay} from './position';
import {ENTRIES, IS_SHOWN, PHOTOS_OF_THE_DAY, POST_COLUMNS, TIER_VALUES} from './shown';
import {dueCards, weave} from './sponsoring';
import {viewedArea} from './viewedArea';
import {withPlace} from './withPlace';

const cursorSchema = positionSchema.shape({
    entries: wholeNumber('entries', 0, Number.MAX_SAFE_INTEGER).required(),
    cards: wholeNumber('cards', 0, Number.MAX_SAFE_INTEGER).required(),
});

const PAGE = `
    select ${POST_COLUMNS}, listed.card, listed.schedule, case entry.kind when 'photos' then (
        select json_agg(photo) from (
            select id, placeholder, count(*) over () from ${PHOTOS_OF_THE_DAY}
            order by approved_at desc, id desc limit ${FEED_LIMITS.photosShown}
        ) as photo
    ) end as photos
    from ${ENTRIES}
    join search_rows as listed on listed.id = entry.restaurant_id
    left join posts as post on post.id = entry.post_id
    where entry.area_id = :areaId and ${AFTER_POSITION} and entry.date <= :last
        and entry.ends_at > :endingAfter and ${IS_SHOWN}
    order by ${ENTRY_ORDER} limit :count`;

function lastDay(first: string, to = addDays(first, FEED_LIMITS.days - 1)): string {
    if (to < first) {
        throw Refusal.ofField('to', `The last day can’t be before the first, ${first}.`);
    }
    if (daysBetween(first, to) >= FEED_LIMITS.days) {
        throw Refusal.ofField('to', `Ask for at most ${FEED_LIMITS.days} days at a time.`);
    }
    return to;
}

export async function listHappening(
    context: Context,
    viewer: Actor,
    {area: areaName, from, to, cursor, limit = PAGE_SIZE.usual}: InputOf<'listHappening'>,
): Promise<JsonText> {
    const now = context.clock.now();
    const area = await viewedArea(context, areaName);
    const today = localDay(area.timeZone, now).date;
    const last = lastDay(from ?? today, to);
    // Last night's posts may still be on.
    const start = cursor
        ? readCursor(cursorSchema, cursor)
        : {...startOfDay(from ?? addDays(today, -1)), entries: 0, cards: 0};
    const [entries, cards] = await Promise.all([
        runPrepared<EntryRow>(context, PAGE, {
            ...start,
            ...TIER_VALUES,
            areaId: area.id,
            viewerId: viewer.id,
            last,
            endingAfter: from ? '-infinity' : now,
            count: limit + 1,
        }),
        dueCards(context, {areaId: area.id, date: today}, {skipped: start.cards, pageSize: limit}),
    ]);

    const woven = weave(entries, cards, start, entries.length <= limit);
    const end = {...start, date: cursor ? start.date : (from ?? today)};
    const items: string[] = [];
    for (const row of woven.slice(0, limit)) {
        if ('headline' in row) {
            end.cards++;
            items.push(withPlace(toSponsoredItem(row, end.date, area.name), row, now));
        } else {
            Object.assign(end, {date: row.date, rank: row.rank, id: row.id, entries: end.entries + 1});
            items.push(withPlace(toEntryItem(row, area.name), row, now));
        }
    }
    const nextCursor = woven.length > limit ? writeCursor(end) : null;
    return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
