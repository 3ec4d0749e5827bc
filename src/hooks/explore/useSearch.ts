import {readSearchText, snapBoxOutward, type PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {filtersAt, type Filters} from '../../entities/filters';
import type {SearchResults} from '../../entities/searchResults';
import type {SearchScope} from '../../entities/searchScope';
import {reconcile} from '../../entities/searchTerms';
import {useAreaTime} from '../areas/useAreaTime';
import {useDefaultScope} from '../location/useDefaultScope';
import {usePlaceSearch} from '../places/usePlaceSearch';
import {createSearchStore} from './createSearchStore';

/** A search that the person can change, and its answer. Explore and the place picker each hold one. */
export function useSearch(start: {scope?: SearchScope; filters?: Filters} = {}) {
    const [store] = useState(() => createSearchStore(start.filters ?? {}));
    const state = useStore(store);
    const defaultScope = useDefaultScope();
    const scope = state.chosenScope ?? start.scope ?? defaultScope;
    const now = useAreaTime(state.filters.openAtLocal ? scope?.box : undefined);
    const {words, filters, sort} = reconcile({...state, filters: filtersAt(state.filters, now)});
    const query = usePlaceSearch(scope && {bbox: snapBoxOutward(scope.box), q: words || undefined, sort, ...filters});

    // Remove words such as "in park slope", which would move the search straight back there.
    const where = query.data?.within && readSearchText(words).where;
    const anywhere = where ? {words: where.rest} : {};
    return {
        ...state,
        ...query,
        filters,
        sort,
        scope,
        searchView: () => state.refine(anywhere),
        searchNearby: () => state.goTo(undefined, anywhere),
    };
}

/** A search, with its results as the screen shows them. */
export interface Search extends ReturnType<typeof useSearch> {
    results: SearchResults | undefined;
    /** The results in the order shown. */
    places: PlaceCard[];
    /** The results are an earlier search's. */
    showsLast?: boolean;
}
