import {boxCenter} from '@sevenish/contract';
import {allOf, not, passing, type Filter} from './filters';
import {findNearest, IN_BUSINESS, inBox, type Found, type PlaceQuery} from './nearest';
import {firstHits, hitAt, type Hit} from './order';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {GRADE_TAGS} from './placeIndex/tags';

const MOST_SORTED = 500;
const RATED: Filter = {passes: place => place.score > 0};

/** A few matches are sorted. Many are taken from the index's grades, from the top until the page is full. */
async function findRated(index: PlaceIndex, {box, filter, after, count}: PlaceQuery): Promise<Hit[]> {
    const nearest = await findNearest(index, {box, filter, count: MOST_SORTED});
    const hasAll = nearest.hits.length < MOST_SORTED && !nearest.stoppedAt;
    const grades = hasAll ? [nearest.hits.map(hit => hit.place)] : index.withTag(GRADE_TAGS).among;
    const [wanted, center] = [allOf([RATED, filter, IN_BUSINESS]), boxCenter(box)];
    const hits: Hit[] = [];
    for (const grade of grades) {
        const ofGrade = (await passing(inBox(box, [grade]), wanted)).map(place => hitAt(center, place, place.score));
        if (hits.push(...firstHits(ofGrade, count - hits.length, after)) === count) {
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
