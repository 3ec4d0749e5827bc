import type {Box} from '@sevenish/contract';
import {IN_BUSINESS, type Filter} from './filters';
import {isWorthReading} from './lookups';
import type {Hit, Position} from './order';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {visitInTurns} from './visitInTurns';

/** The most places that one search tests. */
export const LONGEST_WALK = 5_000;
/** Bounds the work of sorting the index's candidates. With more, the search walks the tree. */
const MOST_LOOKED_UP = 20_000;
const BROAD_SHARE = 0.25;
const SHORT_WALK_PER_HIT = 6;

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

/** Tests places in the given order, until `count` pass or that many steps are taken. */
async function walk(nearest: Iterable<Hit>, filter: Filter, count: number, steps: number): Promise<Found> {
    const found: Found = {hits: []};
    let tested = 0;
    await visitInTurns(nearest, hit => {
        if (filter.passes(hit.place) && IN_BUSINESS.passes(hit.place) && found.hits.push(hit) === count) {
            return true;
        }
        if (++tested >= steps) {
            found.stoppedAt = hit;
        }
        return found.stoppedAt !== undefined;
    });
    return found;
}

/** The first `count` places in business that pass the filter, in order of distance and id. */
export async function findNearest(index: PlaceIndex, {box, filter, after, count}: PlaceQuery): Promise<Found> {
    const {among} = filter;
    // Where many places pass, a short walk fills the page sooner than the index's lists can be read.
    if (among && among.reach > index.size * BROAD_SHARE) {
        const trial = await walk(index.nearestFirst(box, after), filter, count, count * SHORT_WALK_PER_HIT);
        if (!trial.stoppedAt) {
            return trial;
        }
    }
    const candidates = isWorthReading(among, box) && (await index.lookUpInOrder(box, among, MOST_LOOKED_UP, after));
    return walk(candidates || index.nearestFirst(box, after), filter, count, LONGEST_WALK);
}
