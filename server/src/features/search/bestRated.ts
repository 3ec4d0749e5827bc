import {boxCenter} from '@sevenish/contract';
import {unionBy} from 'es-toolkit';
import {allOf, filterBy, IN_BUSINESS, not, passing} from './filters';
import {isWorthReading} from './lookups';
import {findNearest, type Found, type PlaceQuery} from './nearest';
import {firstHits, hitAt, type Hit} from './order';
import type {IndexedPlace} from './placeIndex/IndexedPlace';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {gradeTagsFrom} from './placeIndex/tags';

const MOST_SORTED = 1_000;
const RATED = filterBy(place => place.score > 0);

/** A few candidates come as one group. Many come grade by grade, so that only the best have to be tested. */
function* groupsFromTheTop(index: PlaceIndex, {box, filter, after}: PlaceQuery): Generator<IndexedPlace[]> {
    const candidates = isWorthReading(filter.among, box) && index.lookUp(box, filter.among);
    if (candidates && candidates.length <= MOST_SORTED) {
        yield candidates;
    } else {
        for (const grade of gradeTagsFrom(after?.score)) {
            yield index.lookUp(box, allOf([index.withTag([grade]), filter]).among!);
        }
    }
}

async function findRated(index: PlaceIndex, query: PlaceQuery): Promise<Hit[]> {
    const {box, filter, after, count} = query;
    const [wanted, center] = [allOf([RATED, filter, IN_BUSINESS]), boxCenter(box)];
    let hits: Hit[] = [];
    for (const places of groupsFromTheTop(index, query)) {
        const rated = (await passing(places, wanted)).map(place => hitAt(center, place, place.score));
        // A place that is rated during the search can be in two grades.
        hits = unionBy(hits, firstHits(rated, count - hits.length, after), hit => hit.id);
        if (hits.length === count) {
            break;
        }
    }
    return hits;
}

/** The first `count` matches by `ratingScore`, distance and id. The unrated come last, nearest first. */
export async function findBestRated(index: PlaceIndex, query: PlaceQuery): Promise<Found> {
    const {box, filter, after, count} = query;
    const isPastTheRated = after && !after.score;
    const rated = isPastTheRated ? [] : await findRated(index, query);
    if (rated.length === count) {
        return {hits: rated};
    }
    const {hits, stoppedAt} = await findNearest(index, {
        box,
        filter: allOf([not(RATED), filter]),
        after: isPastTheRated ? after : undefined,
        count: count - rated.length,
    });
    return {hits: [...rated, ...hits], stoppedAt};
}
