import {
    boxCenter,
    rankPlaces,
    withTypedFilters,
    type PlaceCard,
    type PlaceSearch,
    type Point,
} from '@sevenish/contract';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {SearchResults} from '../../entities/searchResults';
import {findPlaces} from '../../services/api/findPlaces';
import {queryKey} from '../../services/api/keys';
import {useReloadOnReturn} from '../api/useReloadOnReturn';
import {useNoteOutdated} from '../connection/useFailures';
import {useDebounced} from '../time/useDebounced';
import {useServices} from '../useServices';

const SLOW_MS = 400;

/** The previous results stay up for a moment, so that only a slow search shows a skeleton. */
export function usePlaceSearch(search: PlaceSearch | undefined) {
    const {api} = useServices();
    const key = [...queryKey('searchRestaurants', search), 'results'];
    const query = useQuery({
        queryKey: key,
        queryFn: search ? ({signal}) => findPlaces(api, search, signal) : skipToken,
        placeholderData: keepPreviousData,
        // Storing each search would leave a trail of where someone has been.
        meta: {persist: false},
    });
    useReloadOnReturn(key);
    useNoteOutdated(query.isRefetchError, query.error);
    const slow = useDebounced(query.isPlaceholderData, SLOW_MS) && query.isPlaceholderData;
    return {
        data: slow ? undefined : query.data,
        /** The current search's results, once they have loaded. */
        answer: query.isPlaceholderData ? undefined : query.data,
        error: query.error,
        refetch: query.refetch,
    };
}

/** In the search's order, with distances from the exact position, which only the phone knows. */
export function useRankedPlaces(results: SearchResults | undefined, position: Point | undefined): PlaceCard[] {
    return useMemo(() => {
        if (!results) {
            return [];
        }
        const {places, search, within} = results;
        return rankPlaces(places, position ?? boxCenter((within ?? search).bbox), withTypedFilters(search).sort);
    }, [results, position]);
}
