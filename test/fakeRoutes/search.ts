import {
    boxCenter,
    boxContains,
    describeOpenState,
    DETAILS,
    rankPlaces,
    readSearchText,
    THIN_RESULT,
    withTypedFilters,
    type Detail,
    type Place,
    type PlaceSearch,
} from '@sevenish/contract';
import {AREAS} from './areas';

const localitiesNamed = (name = '') =>
    AREAS.filter(area => name && area.name.toLowerCase().startsWith(name.toLowerCase())).map(area => ({
        kind: 'area' as const,
        name: area.name,
        bbox: area.bbox,
    }));

/** For each detail that is asked about, whether the place passes and whether it tells. Of hours, only open now. */
function verdicts(place: Place, {openNow, price, minRating, amenities}: PlaceSearch) {
    const isOpen = describeOpenState(place.openState, new Date()).kind === 'open';
    return {
        hours: openNow && {passes: isOpen, known: place.openState !== null},
        price: price && {passes: price.includes(place.priceLevel), known: place.priceLevel !== null},
        rating: minRating && {passes: place.ratingAvg >= minRating, known: place.ratingCount > 0},
        amenities: amenities && {
            passes: amenities.every(amenity => place.amenities.includes(amenity)),
            known: place.amenities.length > 0,
        },
    };
}

/** It reads the words by the contract's rule, matches them to names and cuisines, and forgives nothing. */
export function searchAmong(places: Place[], input: PlaceSearch) {
    const {where} = readSearchText(input.q ?? '');
    const [within] = localitiesNamed(where?.name);
    const search = withTypedFilters(within ? {...input, q: where.rest, bbox: within.bbox} : input);
    const {bbox, q = '', unknown = [], cursor = '0', limit = 30} = search;
    const {words} = readSearchText(q);
    const matching = places.filter(place => {
        const text = [place.name, ...place.cuisines].join(' ').toLowerCase();
        return boxContains(bbox, place) && words.every(word => text.includes(word.toLowerCase()));
    });
    const passing = (excused: Detail[]) =>
        matching.filter(place =>
            DETAILS.every(detail => {
                const verdict = verdicts(place, search)[detail];
                return !verdict || verdict.passes || (!verdict.known && excused.includes(detail));
            }),
        );
    const found = passing(unknown);
    const untold = (detail: Detail) => matching.filter(place => verdicts(place, search)[detail]?.known === false);
    const leftOut = {
        count: matching.length - found.length,
        unknown: DETAILS.filter(detail => untold(detail).length > 0 && !unknown.includes(detail)).map(detail => ({
            detail,
            count: passing([...unknown, detail]).length - found.length,
            noneKnown: untold(detail).length === matching.length,
        })),
    };
    const end = Number(cursor) + limit;
    return {
        items: rankPlaces(found, boxCenter(bbox), search.sort).slice(Number(cursor), end),
        nextCursor: end < found.length ? String(end) : null,
        approximate: false,
        cut: false,
        within,
        goTo: localitiesNamed(words.join(' ')),
        leftOut: leftOut.count > 0 && found.length < THIN_RESULT ? leftOut : undefined,
    };
}
