import {boxCenter, boxContains, type Box} from '@sevenish/contract';
import {allOf, passing, reachOf, type Filter} from './filters';
import {firstHits, hitAt, type Hit, type Position} from './order';
import type {IndexedPlace} from './placeIndex/IndexedPlace';
import type {PlaceIndex} from './placeIndex/PlaceIndex';

/** The most places that one search tests when the index can't narrow them down. */
export const LONGEST_WALK = 5_000;
const MOST_LOOKED_UP = 100_000;
/** One step of a walk costs as much as looking at this many places in the index's lists. */
const LOOKS_PER_STEP = 40;

/** A place that has closed for good stays in the index, for the lists that hold it. */
export const IN_BUSINESS: Filter = {passes: place => !place.closedForGood};

export interface PlaceQuery {
    box: Box;
    filter: Filter;
    after?: Position;
    count: number;
}

export interface Found {
    hits: Hit[];
    /** Set when the search gave up before it had `count` hits or had covered the box. */
    stoppedAt?: Position;
}

export function inBox(box: Box, lists: IndexedPlace[][]): IndexedPlace[] {
    const inside = [];
    for (const places of lists) {
        for (const place of places) {
            if (boxContains(box, place)) {
                inside.push(place);
            }
        }
    }
    return inside;
}

/** Tests the nearest places one by one, for at most that many steps. */
async function walk(index: PlaceIndex, {box, filter, after, count}: PlaceQuery, steps: number): Promise<Found> {
    let stoppedAt: Position | undefined;
    function* nearest() {
        for (const hit of index.nearestFirst(box, after)) {
            yield hit.place;
            if (--steps <= 0) {
                stoppedAt = hit;
                return;
            }
        }
    }
    const places = await passing(nearest(), filter, count);
    const center = boxCenter(box);
    return {hits: places.map(place => hitAt(center, place)), stoppedAt};
}

/** The first `count` places in business that pass the filter, in order of distance and id. */
export async function findNearest(index: PlaceIndex, {box, after, count, ...asked}: PlaceQuery): Promise<Found> {
    const filter = allOf([asked.filter, IN_BUSINESS]);
    const query = {box, filter, after, count};
    const reach = reachOf(filter);
    if (reach > MOST_LOOKED_UP) {
        return walk(index, query, LONGEST_WALK);
    }
    // Where many places pass, a short walk fills the page sooner than reading the lists.
    const trial = reach > count * LOOKS_PER_STEP && (await walk(index, query, reach / LOOKS_PER_STEP));
    if (trial && !trial.stoppedAt) {
        return trial;
    }
    const center = boxCenter(box);
    const hits = (await passing(inBox(box, filter.among!), filter)).map(place => hitAt(center, place));
    return {hits: firstHits(hits, count, after)};
}
