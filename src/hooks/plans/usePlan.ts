import {isOverdue, type EndpointName, type Plan} from '@sevenish/contract';
import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {withAnswer, type UnsentAnswer} from '../../entities/planAnswers';
import {hasEnded} from '../../entities/planWording';
import {isWithdrawn} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useMinute} from '../time/useMinute';
import {useServices} from '../useServices';

export const RELOADS_PLANS: {invalidates: EndpointName[]} = {invalidates: ['getPlan', 'listPlans']};

export function useUnsentAnswers(planId: string): UnsentAnswer[] {
    const {items} = useStore(useServices().answers.store);
    return useMemo(() => items.filter(item => item.planId === planId), [items, planId]);
}

/** Answers that are on their way show at once, and reach the stored plan only when the server has them. */
export function usePlan(planId: string) {
    const now = useMinute();
    const {data, dataUpdatedAt, error, refetch} = useApiQuery('getPlan', {id: planId}, {staleTime: 0});
    const unsent = useUnsentAnswers(planId);
    const stored = isWithdrawn(error) ? undefined : data;

    // Count only what has passed since the last load. Any earlier disagreement means that the phone's clock is wrong.
    const hasBecome = (isSo: (plan: Plan, at: Date) => boolean) =>
        stored !== undefined && isSo(stored, now) && !isSo(stored, new Date(dataUpdatedAt));
    const [overdue, justEnded] = [hasBecome(isOverdue), hasBecome(hasEnded)];
    useEffect(() => {
        if (overdue || justEnded) {
            void refetch();
        }
    }, [overdue, justEnded, refetch]);

    const plan = useMemo(() => {
        const answers = unsent.filter(({refusal}) => !refusal).map(({answer}) => answer);
        return stored && answers.reduce(withAnswer, justEnded ? {...stored, over: true, canNudge: false} : stored);
    }, [stored, unsent, justEnded]);
    return {data: plan, overdue, error, refetch};
}
