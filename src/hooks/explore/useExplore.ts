import {useEffect} from 'react';
import {useStore} from 'zustand';
import {frameFor, frameOfPlaces} from '../../entities/mapFrames';
import {filtersInForce} from '../../entities/searchTerms';
import {isTemporary} from '../../services/api/errors';
import {useNoteOutdated} from '../connection/useFailures';
import {usePosition} from '../location/useDistance';
import {useRankedPlaces} from '../places/usePlaceSearch';
import {useServices} from '../useServices';
import {useLastResults} from './useLastResults';
import {useSearch} from './useSearch';
import {useStillOpen} from './useStillOpen';

export function useExplore() {
    const {searches} = useServices();
    const search = useSearch();
    const {data, answer, error, scope, chosenScope, trips, goTo} = search;

    const requested = useStore(searches.store, state => state.requested);
    useEffect(() => {
        if (requested) {
            goTo(requested.scope, {words: requested.words, filters: {}, sort: undefined});
            searches.request(undefined);
        }
    }, [searches, requested, goTo]);

    const last = useLastResults(answer);
    const showsLast = !data && (error ? isTemporary(error) : last.fromEarlierLaunch);
    useNoteOutdated(showsLast, error);
    const stillOpen = useStillOpen(showsLast ? last.results : data);
    // The last results may show when Open now is off, as after a restart. Closed places then stay listed.
    const results = showsLast && !filtersInForce(search).openNow ? last.results : stillOpen;

    // After a launch the map stays with the last results until there are new ones, or the person goes elsewhere.
    const staysPut = showsLast && last.fromEarlierLaunch && !chosenScope && trips === 0;
    const frame = staysPut && results ? frameOfPlaces(results) : scope && frameFor(scope, answer);

    return {...search, frame, results, showsLast, places: useRankedPlaces(results, usePosition())};
}

export type Explore = ReturnType<typeof useExplore>;
