import {snapBoxOutward} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {frameFor, frameOfPlaces} from '../../entities/mapFrames';
import {Unreachable} from '../api/errors';
import {useSurroundings} from '../location/useSurroundings';
import {usePlaceSearch, useRankedPlaces} from '../places/usePlaceSearch';
import {createExploreStore} from './createExploreStore';
import {useLastFindings} from './useLastFindings';
import {useStillOpen} from './useStillOpen';

export function useExplore() {
    const [store] = useState(createExploreStore);
    const state = useStore(store);
    const surroundings = useSurroundings();
    const scope = state.chosenScope ?? surroundings;
    const search = scope && {bbox: snapBoxOutward(scope.box), q: state.name || undefined, ...state.filters};
    const {data, answer, error, refetch} = usePlaceSearch(search);

    const last = useLastFindings(answer);
    const showsLast = !data && (error ? error instanceof Unreachable : last.fromEarlierLaunch);
    const current = useStillOpen(data);
    const findings = showsLast ? last.findings : current;

    // After a launch the map stays with the last results until there are new ones, or the person goes elsewhere.
    const staysPut = showsLast && last.fromEarlierLaunch && !state.chosenScope && state.trips === 0;
    const frame = staysPut && findings ? frameOfPlaces(findings) : scope && frameFor(scope, answer);

    return {...state, scope, frame, answer, findings, showsLast, places: useRankedPlaces(findings), error, refetch};
}

export type Explore = ReturnType<typeof useExplore>;
