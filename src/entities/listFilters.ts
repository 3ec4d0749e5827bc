import {openStatusOf, priceAndCuisines, type InputOf, type ListedPlace} from '@sevenish/contract';
import {deburr} from 'es-toolkit';

export type ListFilters = Pick<InputOf<'listListPlaces'>, 'q' | 'openNow' | 'withUnknownHours'>;

const fold = (text: string) => deburr(text).toLowerCase().replace(/['’]/g, '');

/** The search of the phone's own copy, for when the server can't be asked. */
export function hasWords(place: ListedPlace, {q = ''}: ListFilters): boolean {
    const text = fold([place.name, place.address, place.note, ...priceAndCuisines(place, Infinity)].join(' '));
    return fold(q)
        .split(/\s+/)
        .every(word => text.includes(word));
}

export function hasHours(place: ListedPlace, {openNow, withUnknownHours}: ListFilters, now: Date): boolean {
    if (!openNow) {
        return true;
    }
    const {kind} = openStatusOf(place, now);
    return kind === 'open' || (kind !== 'closed' && Boolean(withUnknownHours));
}
