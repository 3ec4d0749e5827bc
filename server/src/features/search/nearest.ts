import {boxCenter, type Box} from '@sevenish/contract';
import {allOf, IN_BUSINESS, inBox, passing, reachOf, type Filter} from './filters';
import {firstHits, hitAt, type Hit, type Position} from './order';
import type {PlaceIndex} from './placeIndex/PlaceIndex';

/** The most places that a search tests, nearest first, when the index can't narrow them down to MOST_LOOKED_UP. */
export const LONGEST_WALK = 5_000;
const MOST_LOOKED_UP = 10_000;
const SHORT_WALK_PER_HIT = 8;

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

/** Tests the nearest places one by one. Each call goes on until the page is full or it has taken that many steps in all. */
function walker(index: PlaceIndex, {box, filter, after, count}: PlaceQuery): (steps: number) => Promise<Found> {
    const [nearest, center] = [index.nearestFirst(box, after), boxCenter(box)];
    const hits: Hit[] = [];
    let last: Hit | undefined;
    let taken = 0;

    function* placesUpTo(steps: number) {
        for (; taken < steps && (last = nearest.next().value); taken++) {
            yield last.place;
        }
    }

    return async steps => {
        for (const place of await passing(placesUpTo(steps), filter, count - hits.length)) {
            hits.push(hitAt(center, place));
        }
        return {hits, stoppedAt: hits.length < count ? last : undefined};
    };
}

/** The first `count` places in business that pass the filter, in order of distance and id. */
export async function findNearest(index: PlaceIndex, {box, after, count, ...asked}: PlaceQuery): Promise<Found> {
    const filter = allOf([asked.filter, IN_BUSINESS]);
    const walk = walker(index, {box, filter, after, count});

    // Where many places pass, a walk fills the page before the index's lists could be read, or their places tested.
    let walked = reachOf(filter) * SHORT_WALK_PER_HIT > index.size && (await walk(count * SHORT_WALK_PER_HIT));
    if (walked && !walked.stoppedAt) {
        return walked;
    }
    const candidates = filter.among && index.lookUp(box, filter.among);
    if (!candidates || candidates.length > MOST_LOOKED_UP) {
        return walk(LONGEST_WALK);
    }
    walked = candidates.length > count * SHORT_WALK_PER_HIT && (await walk(candidates.length / 2));
    if (walked && !walked.stoppedAt) {
        return walked;
    }

    const center = boxCenter(box);
    const places = await passing(candidates, allOf([filter, inBox(box)]));
    const hits = places.map(place => hitAt(center, place));
    return {hits: firstHits(hits, count, after)};
}
