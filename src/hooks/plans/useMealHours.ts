import {MAX_NAMED_CANDIDATES, type MealTime, type PlaceCard} from '@sevenish/contract';
import {useQueries} from '@tanstack/react-query';
import {chunk} from 'es-toolkit';
import {createContext, use} from 'react';
import type {Candidate} from '../../entities/planCandidates';
import type {HoursAtMeal} from '../../entities/planWording';
import {useServices} from '../useServices';
import {candidatesQuery} from './useCandidates';

type HoursByPlace = Partial<Record<string, HoursAtMeal>>;

export const MealHoursContext = createContext<HoursByPlace>({});

function toHoursByPlace(batches: {data?: Candidate[]}[]): HoursByPlace {
    return Object.fromEntries(batches.flatMap(({data = []}) => data.map(({id, hours}) => [id, hours])));
}

/** Asks about a whole list in its order, since asking only about the rows in view would give the position away. */
export function useLoadHours(places: readonly PlaceCard[], times: MealTime[]): HoursByPlace {
    const {api} = useServices();
    const ids = places.map(({id}) => id);
    return useQueries({
        queries: chunk(ids, MAX_NAMED_CANDIDATES).map(restaurantIds => candidatesQuery(api, times, {restaurantIds})),
        combine: toHoursByPlace,
    });
}

/** One place's hours, once the `HoursLoader` around its list has them. */
export function useMealHours(placeId: string): HoursAtMeal | undefined {
    return use(MealHoursContext)[placeId];
}
