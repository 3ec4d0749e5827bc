import {hasNeeds, type EndpointName, type Needs} from '@sevenish/contract';
import {invalidate} from '../../services/api/keys';
import {useApiMutation} from '../api/useApiMutation';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

const FOLLOW_NEEDS: EndpointName[] = ['getAppliedNeeds', 'getPlan', 'getPlanSuggestions', 'getGroupSuggestions'];

/** The needs that the person applied to this crew. */
export function useCrewNeedsQuery(crewId: string | undefined) {
    return useApiQuery('getAppliedNeeds', undefined, {
        enabled: crewId !== undefined,
        select: ({crews}) => ({applied: crews.find(({id}) => id === crewId)?.needs ?? null}),
    });
}

/** Null if no needs are applied, and while they load. */
export function useCrewNeeds(crewId: string | undefined): Needs | null {
    return useCrewNeedsQuery(crewId).data?.applied ?? null;
}

/** The action stays busy until the screen shows the outcome. */
export function useSendNeeds(endpoint: 'setPlanNeeds' | 'setCrewNeeds', id: string) {
    const {queries} = useServices();
    const {mutate, isPending} = useApiMutation(endpoint, {onSuccess: () => invalidate(queries, ...FOLLOW_NEEDS)});
    return {onChange: (needs: Needs) => mutate({id, ...needs}), busy: isPending};
}

/** Updates the needs wherever they are applied. It checks first, so needs applied nowhere aren't sent. */
export function useReplaceNeeds(): (needs: Needs) => Promise<void> {
    const {api} = useServices();
    const replace = useApiMutation('replaceAppliedNeeds', {invalidates: FOLLOW_NEEDS});
    return async needs => {
        if (!hasNeeds(needs) || hasNeeds((await api.call('getAppliedNeeds')).needs)) {
            await replace.mutateAsync(needs);
        }
    };
}
