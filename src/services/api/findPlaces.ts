import {endsNearCenter, PAGE_SIZE, type PlaceSearch} from '@sevenish/contract';
import type {SearchResults} from '../../entities/searchResults';
import {widerBox} from '../../entities/searchScope';
import type {Api} from './createApi';

type Matches = Pick<SearchResults, 'places' | 'cut' | 'approximate'>;

/** Whether another page is loaded depends on the box alone, so the requests say nothing more of where someone is. */
async function loadNearest(api: Api, search: PlaceSearch, signal: AbortSignal): Promise<Matches> {
    const input = {...search, limit: PAGE_SIZE.most};
    const {items, nextCursor, cut, approximate} = await api.call('searchRestaurants', input, {signal});
    if (nextCursor && endsNearCenter(search.bbox, items)) {
        const rest = await loadNearest(api, {...search, cursor: nextCursor}, signal);
        return {places: [...items, ...rest.places], cut: rest.cut, approximate};
    }
    return {places: items, cut: cut || nextCursor !== null, approximate};
}

/** A true match beats a similar name, which beats nothing. */
function beats(one: Matches, other: Matches): boolean {
    return one.places.length > 0 && (other.places.length === 0 || (other.approximate && !one.approximate));
}

export async function findPlaces(api: Api, search: PlaceSearch, signal: AbortSignal): Promise<SearchResults> {
    const inBox = await loadNearest(api, search, signal);
    const wider = widerBox(search.bbox);
    const missed = inBox.places.length === 0 || inBox.approximate;
    if (search.q && missed && wider) {
        const further = await loadNearest(api, {...search, bbox: wider}, signal);
        if (beats(further, inBox)) {
            return {search, ...further, widened: true};
        }
    }
    return {search, ...inBox, widened: false};
}
