import {MAX_NAMED_CANDIDATES, type MealTime, type PlaceCard} from '@sevenish/contract';
import {useQueries, useQuery} from '@tanstack/react-query';
import {chunk} from 'es-toolkit';
import {useServices} from '../useServices';
import {candidatesQuery} from './useCandidates';

function batchesOf(places: readonly PlaceCard[]): string[][] {
    const ids = places.map(({id}) => id);
    return chunk(ids, MAX_NAMED_CANDIDATES);
}

/** Asks about a whole list in its order, since asking only about the rows in view would give the position away. */
export function useLoadHours(places: readonly PlaceCard[], times: MealTime[]): void {
    const {api} = useServices();
    useQueries({queries: batchesOf(places).map(restaurantIds => candidatesQuery(api, times, {restaurantIds}))});
}

/** One place's hours, out of what `useLoadHours` loads for the same list. It never asks by itself. */
export function useMealHours(placeId: string, among: readonly PlaceCard[], times: MealTime[]) {
    const {api} = useServices();
    const restaurantIds = batchesOf(among).find(ids => ids.includes(placeId)) ?? [];
    const {data} = useQuery({...candidatesQuery(api, times, {restaurantIds}), enabled: false});
    return data?.find(({id}) => id === placeId)?.hours;
}
