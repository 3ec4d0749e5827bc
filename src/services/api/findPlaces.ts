import {endsNearCenter, PAGE_SIZE, parse, withTypedFilters, type PlaceSearch} from '@sevenish/contract';
import {deservesWiderLook, type SearchResults} from '../../entities/searchResults';
import {widerBox} from '../../entities/searchScope';
import {searchWordsSchema} from '../../entities/searchTerms';
import type {Api} from './createApi';

type Matches = Omit<SearchResults, 'search' | 'widened'>;

/** Whether another page is loaded depends on the box alone, so the requests say nothing more of where someone is. */
async function loadFirst(api: Api, search: PlaceSearch, signal: AbortSignal): Promise<Matches> {
    const input = {...search, explain: true, limit: PAGE_SIZE.most};
    const {items, nextCursor, cut, ...about} = await api.call('searchRestaurants', input, {signal});
    const byDistance = withTypedFilters(search).sort !== 'rating';
    if (nextCursor && byDistance && endsNearCenter(about.within?.bbox ?? search.bbox, items)) {
        const rest = await loadFirst(api, {...search, cursor: nextCursor}, signal);
        return {...about, places: [...items, ...rest.places], cut: rest.cut};
    }
    return {...about, places: items, cut: cut || nextCursor !== null};
}

/** A true match beats an approximate one, which beats nothing. */
function beats(one: Matches, other: Matches): boolean {
    return one.places.length > 0 && (other.places.length === 0 || (other.approximate && !one.approximate));
}

export async function findPlaces(api: Api, search: PlaceSearch, signal: AbortSignal): Promise<SearchResults> {
    parse(searchWordsSchema, search);
    const inBox = {search, ...(await loadFirst(api, search, signal)), widened: false};
    const wider = widerBox(search.bbox);
    if (!wider || !deservesWiderLook(inBox)) {
        return inBox;
    }
    const further = await loadFirst(api, {...search, bbox: wider}, signal);
    const goTo = inBox.goTo?.length ? inBox.goTo : further.goTo;
    return beats(further, inBox)
        ? {search, ...further, goTo, widened: true}
        : {...inBox, goTo, leftOut: further.leftOut};
}
