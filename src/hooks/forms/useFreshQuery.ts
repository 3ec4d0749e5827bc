import type {EndpointName, InputOf} from '@sevenish/contract';
import {useQuery, type QueryMeta} from '@tanstack/react-query';
import {apiQuery} from '../../services/api/queries';
import {useElapsed} from '../time/useElapsed';
import {useServices} from '../useServices';

const LONGEST_WAIT_MS = 1000;

/** What a form starts from. The copy on the phone shows only once asking the server has failed, or is slow. */
export function useFreshQuery<N extends EndpointName>(name: N, input: InputOf<N>, options?: {meta: QueryMeta}) {
    const {api} = useServices();
    const {data, error, refetch, isFetchedAfterMount} = useQuery({
        ...apiQuery(api, name, input),
        ...options,
        refetchOnMount: 'always',
    });
    const slow = useElapsed(LONGEST_WAIT_MS);
    return isFetchedAfterMount || slow ? {data, error, refetch} : {data: undefined, error: null, refetch};
}
