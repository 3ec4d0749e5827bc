import type {Plan} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useState} from 'react';
import {useApiQuery} from '../api/useApiQuery';
import {usePartOfTown} from './usePartOfTown';

/** Loaded once for each visit, so that no row moves under a thumb. The box is never stored. */
export const ASKED_ONCE = {staleTime: Infinity, gcTime: 0, meta: {persist: false}};

export function usePlanSuggestions(plan: Plan) {
    const [landmark] = useState(plan.places[0]);
    const where = usePartOfTown(landmark);
    const {data, error, refetch} = useApiQuery(
        'getPlanSuggestions',
        where.chosen ? {id: plan.id, bbox: where.chosen.box} : skipToken,
        {...ASKED_ONCE, select: ({items}) => items},
    );
    return {data, error, refetch, where};
}
