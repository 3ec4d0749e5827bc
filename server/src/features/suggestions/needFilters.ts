import {PRICE_LEVELS, type Needs} from '@sevenish/contract';
import {partition, range} from 'es-toolkit';
import {allOf, amenityTag, atLeast, lackTag, not, priceTag, type Filter, type PlaceIndex} from '../search';

/** These only narrow the search: `fitOf` decides. */
export function needFilters(index: PlaceIndex, {amenities, maxPrice}: Needs): {failsNone: Filter; grades: Filter[]} {
    const [within, over] = partition(PRICE_LEVELS, level => level <= (maxPrice ?? Infinity));
    const tagsByNeed = [
        ...amenities.map(amenity => [amenityTag(amenity)]),
        ...(maxPrice ? [within.map(priceTag)] : []),
    ];
    const met = tagsByNeed.map(tags => index.withTag(tags));
    return {
        failsNone: not(index.withTag([...amenities.map(lackTag), ...over.map(priceTag)])),
        // Places known to meet every need, then all but one, and so on down to none.
        grades: range(met.length, -1, -1).map(count => allOf([atLeast(count, met), not(atLeast(count + 1, met))])),
    };
}
