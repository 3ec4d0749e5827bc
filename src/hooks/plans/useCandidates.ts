import type {InputOf, MealTime} from '@sevenish/contract';
import {keepPreviousData, queryOptions, useQuery} from '@tanstack/react-query';
import {toCandidates} from '../../entities/planCandidates';
import type {Api} from '../../services/api/createApi';
import {useServices} from '../useServices';

type Which = Omit<InputOf<'getPlanCandidates'>, keyof MealTime>;

export function candidatesQuery(api: Api, times: MealTime[], which: Which) {
    return queryOptions({
        queryKey: ['getPlanCandidates', which, times],
        async queryFn({signal}) {
            const ask = async (when: MealTime) =>
                (await api.call('getPlanCandidates', {...when, ...which}, {signal})).places;
            return toCandidates(times, await Promise.all(times.map(ask)));
        },
        ...(which.withSaved && {staleTime: 0}),
        meta: {persist: false},
    });
}

/** These places, and the nearest saved ones if asked, with their hours at these times. */
export function useCandidates(times: MealTime[], which: Which) {
    return useQuery({...candidatesQuery(useServices().api, times, which), placeholderData: keepPreviousData});
}
