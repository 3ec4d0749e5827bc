import type {InputOf, MealTime} from '@sevenish/contract';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {toCandidates} from '../../entities/planCandidates';
import {useServices} from '../useServices';

/** These places, and the nearest saved ones if asked, with their hours at these times. */
export function useCandidates(times: MealTime[], which: Omit<InputOf<'getPlanCandidates'>, keyof MealTime>) {
    const {api} = useServices();
    return useQuery({
        queryKey: ['getPlanCandidates', which, times],
        async queryFn({signal}) {
            const ask = async (when: MealTime) =>
                (await api.call('getPlanCandidates', {...when, ...which}, {signal})).places;
            return toCandidates(times, await Promise.all(times.map(ask)));
        },
        placeholderData: keepPreviousData,
        ...(which.withSaved && {staleTime: 0}),
        meta: {persist: false},
    });
}
