import {boxCenter} from '@sevenish/contract';
import {allOf, IN_BUSINESS, not, passing, where, within} from './filters';
import {findNearest, type Found, type PlaceQuery} from './nearest';
import {firstHits, hitAt, type Hit} from './order';
import type {PlaceIndex} from './placeIndex/PlaceIndex';
import {gradeTagsFrom} from './placeIndex/tags';

const MOST_SORTED = 1_000;
const RATED = where(place => place.score > 0);

/** A few candidates are sorted. Many are taken from the index grade by grade, from the top, until the page is full. */
async function findRated(index: PlaceIndex, {box, filter, after, count}: PlaceQuery): Promise<Hit[]> {
    const [wanted, center] = [allOf([RATED, within(box), filter, IN_BUSINESS]), boxCenter(box)];
    const hits: Hit[] = [];

    async function addBestOf(slots: number[]): Promise<Hit[]> {
        const rated = (await passing(index.placesAt(slots), wanted)).map(place => hitAt(center, place, place.score));
        hits.push(...firstHits(rated, count - hits.length, after));
        return hits;
    }

    const candidates = filter.among?.slotsIn(box);
    if (candidates && candidates.length <= MOST_SORTED) {
        return addBestOf(candidates);
    }
    for (const grade of gradeTagsFrom(after?.score)) {
        const slots = index.withTag([grade]).among!.slotsIn(box);
        if (slots.length > 0 && (await addBestOf(slots)).length === count) {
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
