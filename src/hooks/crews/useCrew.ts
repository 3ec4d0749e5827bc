import type {Crew, EndpointName} from '@sevenish/contract';
import {isWithdrawn} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useWholeList} from '../api/useWholeList';

const LATEST_PLANS = 3;

export const RELOADS_CREWS: {invalidates: EndpointName[]} = {invalidates: ['getCrew', 'listCrews']};

export function useListedCrew(crewId: string | undefined): Crew | undefined {
    return useWholeList('listCrews').data?.find(({id}) => id === crewId);
}

/** The people for a plan that starts from this list, if it is a crew's. */
export function useCrewOfList(listId: string) {
    const crew = useWholeList('listCrews').data?.find(each => each.listId === listId);
    return crew && {crewId: crew.id};
}

export function useLatestPastPlans(crewId: string) {
    return useApiQuery('listPlans', {past: true, crewId, limit: LATEST_PLANS});
}

/** The copy in People shows at once, and offline too. */
export function useCrew(crewId: string) {
    const listed = useListedCrew(crewId);
    const {data = listed, error, refetch} = useApiQuery('getCrew', {id: crewId}, {meta: {persist: false}});
    return {data: isWithdrawn(error) ? undefined : data, error, refetch};
}
