import {boxCenter, id, PAGE_SIZE, promoteFeatured, type PlaceSearch} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {boolean, number, object} from 'yup';
import type {Context} from '../../platform/context';
import {readCursor, writeCursor} from '../../platform/database/paging';
import type {JsonText} from '../../platform/http/endpoints';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {cardPage} from '../places';
import {refinements, type Filter} from './filters';
import {nameFilter} from './nameFilter';
import {findNearest, type Found} from './nearestQueries';
import {typoFilter} from './typoFilter';

const cursorSchema = object({
    distance: number().min(0).max(3).required(),
    id: id().required(),
    approximate: boolean().required(),
});

function timeAskedAbout({bbox, openAt, openAtLocal}: PlaceSearch): Date | undefined {
    if (openAtLocal) {
        return DateTime.fromISO(openAtLocal, {zone: timeZoneAt(boxCenter(bbox))}).toJSDate();
    }
    return openAt ? new Date(openAt) : undefined;
}

/** Forgives a typo only when nothing at all matches the text as it was typed. Later pages keep to the first's choice. */
async function findMatches(
    context: Context,
    search: PlaceSearch,
    openAt: Date | undefined,
    count: number,
): Promise<Found & {approximate: boolean}> {
    const {bbox, q, cursor} = search;
    const after = cursor ? readCursor(cursorSchema, cursor) : undefined;
    const find = (...byName: Filter[]) =>
        findNearest(context, {box: bbox, filters: [...byName, ...refinements(search, openAt)], after, count});

    const exact: Found = after?.approximate ? {hits: []} : await (q ? find(nameFilter(q)) : find());
    const nothingMatches = after ? after.approximate : exact.hits.length === 0 && !exact.stoppedAt;
    const nearMiss = q && nothingMatches && typoFilter(q);
    if (!nearMiss) {
        return {...exact, approximate: false};
    }
    const {hits} = await find(nearMiss);
    return {hits, approximate: hits.length > 0};
}

/** Pages are cut in pure distance order and promoted afterwards, so paging loses and repeats nothing. */
export async function searchPlaces(context: Context, search: PlaceSearch): Promise<JsonText> {
    const {openNow, limit = PAGE_SIZE.usual} = search;
    const now = context.clock.now();
    const then = timeAskedAbout(search);
    const {hits, stoppedAt, approximate} = await findMatches(
        context,
        search,
        then ?? (openNow ? now : undefined),
        limit + 1,
    );

    const page = hits.slice(0, limit);
    const end = hits.length > limit ? page.at(-1) : stoppedAt;
    const nextCursor = end ? writeCursor({distance: end.distance, id: end.id, approximate}) : null;
    return cardPage({items: promoteFeatured(page), nextCursor, approximate, cut: stoppedAt !== undefined}, now, then);
}
