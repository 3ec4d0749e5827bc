import type {Crew, EndpointName} from '@sevenish/contract';
import {isWithdrawn} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useWholeList} from '../api/useWholeList';

export const RELOADS_CREWS: {invalidates: EndpointName[]} = {invalidates: ['getCrew', 'listCrews']};

export function useListedCrew(crewId: string | undefined): Crew | undefined {
    return useWholeList('listCrews').data?.find(({id}) => id === crewId);
}

/** The list's copy shows at once, and offline too. */
export function useCrew(crewId: string) {
    const listed = useListedCrew(crewId);
    const {data = listed, error, refetch} = useApiQuery('getCrew', {id: crewId}, {meta: {persist: false}});
    return {data: isWithdrawn(error) ? undefined : data, error, refetch};
}
