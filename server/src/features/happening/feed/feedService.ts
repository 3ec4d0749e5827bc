import {daysBetween, FEED_LIMITS, PAGE_SIZE, Refusal, wholeNumber, type InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import {readCursor, writeCursor} from '../../../platform/database/paging';
import {JsonText} from '../../../platform/http/endpoints';
import {listWithPlaces, type ItemAtPlace} from '../../places';
import {weave} from '../sponsored/placement';
import {toEntryItem, toSponsoredItem} from './feedItems';
import {readFeedRows} from './feedQueries';
import {positionSchema, START_OF_DAY} from './position';

const cursorSchema = positionSchema.shape({
    entries: wholeNumber('entries', 0, Number.MAX_SAFE_INTEGER).required(),
    cards: wholeNumber('cards', 0, Number.MAX_SAFE_INTEGER).required(),
});

function checkDays(first: string, to: string): void {
    if (to < first) {
        throw Refusal.ofField('to', `The last day can’t be before the first, ${first}.`);
    }
    if (daysBetween(first, to) >= FEED_LIMITS.days) {
        throw Refusal.ofField('to', `Ask for at most ${FEED_LIMITS.days} days at a time.`);
    }
}

export async function listHappening(
    context: Context,
    viewer: Actor,
    {area: areaName, from, to, cursor, limit = PAGE_SIZE.usual}: InputOf<'listHappening'>,
): Promise<JsonText> {
    const now = context.clock.now();
    const after = cursor ? readCursor(cursorSchema, cursor) : {date: from, ...START_OF_DAY, entries: 0, cards: 0};
    const query = {areaName, viewerId: viewer.id, now, from, to, after, limit};
    const {area, entries, cards} = await readFeedRows(context, query);
    if (to) {
        checkDays(from ?? area.today, to);
    }

    const woven = weave(entries, cards, after, entries.length <= limit);
    const end = {...after, date: after.date ?? area.today};
    const items: ItemAtPlace[] = [];
    for (const row of woven.slice(0, limit)) {
        const {fields} = row;
        if (fields.kind === 'sponsored') {
            end.cards++;
            items.push({fields: toSponsoredItem(fields, end.date, area.name), place: row});
        } else {
            Object.assign(end, {date: fields.date, rank: fields.rank, id: fields.id, entries: end.entries + 1});
            items.push({fields: toEntryItem(fields, area.name), place: row});
        }
    }
    const nextCursor = woven.length > limit ? writeCursor(end) : null;
    return listWithPlaces({nextCursor}, 'items', items, now);
}
