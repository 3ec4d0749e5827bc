import {MAX_NAMED_CANDIDATES, type MealTime} from '@sevenish/contract';
import {keepPreviousData} from '@tanstack/react-query';
import {union} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

/** The places that a new plan offers: those it began with, those found by search, then the saved ones. */
export function useCandidates(when: MealTime, firstIds: string[], onFound: (placeId: string) => void) {
    const {foundPlaces} = useServices();
    const [placeIds, setPlaceIds] = useState(firstIds);
    const add = useEffectEvent((placeId: string) => {
        setPlaceIds(ids => union(ids, [placeId]).slice(-MAX_NAMED_CANDIDATES));
        onFound(placeId);
    });
    useEffect(() => foundPlaces.receive(placeId => add(placeId)), [foundPlaces]);
    return useApiQuery(
        'getPlanCandidates',
        {...when, restaurantIds: placeIds, withSaved: true},
        {select: ({places}) => places, placeholderData: keepPreviousData, staleTime: 0, meta: {persist: false}},
    );
}
