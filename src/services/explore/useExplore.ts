import {snapBoxOutward} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {Unreachable} from '../api/errors';
import {useSurroundings} from '../location/useSurroundings';
import {usePlaceSearch, useRankedPlaces} from '../places/usePlaceSearch';
import {createExploreStore} from './createExploreStore';
import {useLastFindings} from './useLastFindings';

export function useExplore() {
    const [store] = useState(createExploreStore);
    const state = useStore(store);
    const surroundings = useSurroundings();
    const scope = state.chosenScope ?? surroundings;
    const openAt = state.filters.openAtLocal && new Date(state.filters.openAtLocal).toISOString();
    const search = scope && {bbox: snapBoxOutward(scope.box), q: state.name || undefined, ...state.filters, openAt};
    const {data, answer, error, refetch} = usePlaceSearch(search);

    const last = useLastFindings(answer);
    const showsLast = !data && (error ? error instanceof Unreachable : last.fromEarlierLaunch);
    const findings = showsLast ? last.findings : data;

    return {...state, scope, answer, findings, showsLast, places: useRankedPlaces(findings), error, refetch};
}

export type Explore = ReturnType<typeof useExplore>;
