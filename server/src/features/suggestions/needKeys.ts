import {PRICE_LEVELS, type Needs} from '@sevenish/contract';
import {partition, range} from 'es-toolkit';
import {allOf, anyOf} from '../../platform/database/tsquery';
import {amenityTag, lackTag, priceTag} from '../places';

export const noneOf = (keys: string[]): string => (keys.length > 0 ? `!${anyOf(keys)}` : '');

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
        /** Places known to meet every need, then all but one, and so on down to none. No place is in two. */
        grades: range(met.length, -1, -1).map(count => ({
            keys: atLeast(count, met),
            noBetter: count < met.length ? noneOf([atLeast(count + 1, met)]) : '',
        })),
    };
}
