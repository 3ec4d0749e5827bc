import type {InputOf, MealTime} from '@sevenish/contract';
import {keepPreviousData, skipToken} from '@tanstack/react-query';
import type {Landmark} from '../../entities/partOfTown';
import {useApiQuery} from '../api/useApiQuery';
import {usePartOfTown} from './usePartOfTown';
import {ASKED_ONCE} from './usePlanSuggestions';

type Group = Pick<InputOf<'getGroupSuggestions'>, 'crewId' | 'friendIds' | 'needs'>;

/** For a plan that has yet to be started. With no group, nothing is asked. Pass `needs` only once they are applied. */
export function useGroupSuggestions(group: Group | undefined, time: MealTime, near?: Landmark) {
    const where = usePartOfTown(near);
    const {data, error, refetch, isPlaceholderData} = useApiQuery(
        'getGroupSuggestions',
        group && where.chosen ? {...group, ...time, bbox: where.chosen.box} : skipToken,
        {...ASKED_ONCE, select: ({items}) => items, placeholderData: group && keepPreviousData},
    );
    return {data, error, refetch, isPlaceholderData, where};
}
