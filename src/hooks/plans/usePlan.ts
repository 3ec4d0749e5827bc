import {isOverdue, type CastVote, type EndpointName, type InputOf} from '@sevenish/contract';
import {useMutationState, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {withVote} from '../../entities/planVotes';
import {isWithdrawn} from '../../services/api/errors';
import {invalidate, queryKey} from '../../services/api/keys';
import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {useMinute} from '../time/useMinute';

export const RELOADS_PLANS: {invalidates: EndpointName[]} = {invalidates: ['getPlan', 'listPlans']};

/** Votes that are on their way show at once, and reach the stored plan only when the server has them. */
export function usePlan(planId: string) {
    const now = useMinute();
    const {data: stored, dataUpdatedAt, error, refetch} = useApiQuery('getPlan', {id: planId}, {staleTime: 0});
    const unconfirmed = useMutationState({
        filters: {mutationKey: ['voteInPlan', planId], status: 'pending'},
        select: ({state}) => state.variables as InputOf<'voteInPlan'>,
    });
    const data = stored && !isWithdrawn(error) ? unconfirmed.reduce(withVote, stored) : undefined;
    // If the server still called it open after the deadline, it is this phone's clock that is wrong.
    const overdue = data !== undefined && isOverdue(data, now) && !isOverdue(data, new Date(dataUpdatedAt));
    useEffect(() => {
        if (overdue) {
            void refetch();
        }
    }, [overdue, refetch]);
    return {data, overdue, error, refetch};
}

export function useVote(planId: string): (vote: CastVote) => void {
    const queries = useQueryClient();
    const {mutate} = useApiMutation('voteInPlan', {
        ...RELOADS_PLANS,
        mutationKey: ['voteInPlan', planId],
        // In turn, so that the last tap is the one that stands.
        scope: {id: planId},
        onSuccess: (_reply, vote) =>
            queries.setQueryData(queryKey('getPlan', {id: planId}), plan => plan && withVote(plan, vote)),
        onError() {
            void invalidate(queries, 'getPlan');
        },
    });
    return vote => mutate({id: planId, ...vote});
}
