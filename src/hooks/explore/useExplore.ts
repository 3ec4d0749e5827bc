import {snapBoxOutward} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {filtersAt} from '../../entities/filters';
import {frameFor, frameOfPlaces} from '../../entities/mapFrames';
import {isTemporary} from '../../services/api/errors';
import {useAreaTime} from '../areas/useAreaTime';
import {useNoteOutdated} from '../connection/useOutdated';
import {useDefaultScope} from '../location/useDefaultScope';
import {usePlaceSearch, useRankedPlaces} from '../places/usePlaceSearch';
import {createExploreStore} from './createExploreStore';
import {useLastResults} from './useLastResults';
import {useStillOpen} from './useStillOpen';

export function useExplore() {
    const [store] = useState(createExploreStore);
    const state = useStore(store);
    const defaultScope = useDefaultScope();
    const scope = state.chosenScope ?? defaultScope;
    const filters = filtersAt(state.filters, useAreaTime(state.filters.openAtLocal ? scope?.box : undefined));
    const search = scope && {bbox: snapBoxOutward(scope.box), q: state.name || undefined, ...filters};
    const {data, answer, error, refetch} = usePlaceSearch(search);

    const last = useLastResults(answer);
    const showsLast = !data && (error ? isTemporary(error) : last.fromEarlierLaunch);
    useNoteOutdated(showsLast, error);
    const stillOpen = useStillOpen(showsLast ? last.results : data);
    // The last results can outlast their Open now, as after a restart, and are then shown whole.
    const results = showsLast && !filters.openNow ? last.results : stillOpen;

    // After a launch the map stays with the last results until there are new ones, or the person goes elsewhere.
    const staysPut = showsLast && last.fromEarlierLaunch && !state.chosenScope && state.trips === 0;
    const frame = staysPut && results ? frameOfPlaces(results) : scope && frameFor(scope, answer);

    return {
        ...state,
        filters,
        scope,
        frame,
        answer,
        results,
        showsLast,
        places: useRankedPlaces(results),
        error,
        refetch,
    };
}

export type Explore = ReturnType<typeof useExplore>;
