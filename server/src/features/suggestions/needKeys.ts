import {PRICE_LEVELS, type Needs} from '@sevenish/contract';
import {partition, range} from 'es-toolkit';
import {allOf, anyOf} from '../../platform/database/tsquery';
import {amenityTag, lackTag, priceTag} from '../places';

// An empty `tsquery` would match nothing, so with no keys it refuses a tag that no place has.
const noneOf = (keys: string[]): string => `!${anyOf(keys) || '_'}`;

function atLeast(count: number, keys: string[]): string {
    if (count === 0 || count === keys.length) {
        return allOf(keys.slice(0, count));
    }
    const [first, ...others] = keys as [string, ...string[]];
    return anyOf([allOf([first, atLeast(count - 1, others)]), atLeast(count, others)]);
}

/** The needs as `tsquery`s on a place's tags. They only narrow the search: `fitOf` decides. */
export function needKeys({amenities, maxPrice}: Needs) {
    const [within, over] = partition(PRICE_LEVELS, level => level <= (maxPrice ?? Infinity));
    const met = [...amenities.map(amenityTag), ...(maxPrice ? [anyOf(within.map(priceTag))] : [])];
    return {
        failsNone: noneOf([...amenities.map(lackTag), ...over.map(priceTag)]),
        meetsNone: noneOf(met),
        /** Places known to meet every need, then all but one, and so on down to one. No place is in two. */
        grades: range(met.length, 0, -1).map(count => ({
            keys: atLeast(count, met),
            noBetter: noneOf(count < met.length ? [atLeast(count + 1, met)] : []),
        })),
    };
}
