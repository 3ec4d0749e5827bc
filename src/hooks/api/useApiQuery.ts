import type {EndpointName, InputOf, OutputOf} from '@sevenish/contract';
import {skipToken, useQuery, type SkipToken, type UseQueryOptions} from '@tanstack/react-query';
import type {InputThen} from '../../services/api/createApi';
import {apiQuery} from '../../services/api/queries';
import {useNoteOutdated} from '../connection/useFailures';
import {useServices} from '../useServices';
import {useReloadOnReturn} from './useReloadOnReturn';

type Options<N extends EndpointName, Data> = Omit<UseQueryOptions<OutputOf<N>, Error, Data>, 'queryKey' | 'queryFn'>;

/** Pass react-query's `skipToken` for an input that is not known yet. */
export function useApiQuery<N extends EndpointName, Data = OutputOf<N>>(
    name: N,
    ...[input, options]: InputThen<InputOf<N> | SkipToken, Options<N, Data>>
) {
    const {api} = useServices();
    const query: Pick<UseQueryOptions<OutputOf<N>>, 'queryKey' | 'queryFn'> = input === skipToken
        ? {queryKey: [name], queryFn: skipToken}
        : apiQuery(api, name, input as InputOf<N>);
    useReloadOnReturn(query.queryKey);
    const result = useQuery<OutputOf<N>, Error, Data>({...options, ...query});
    useNoteOutdated(result.isRefetchError, result.error);
    return result;
}
