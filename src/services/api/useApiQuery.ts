import type {EndpointName, InputOf, OutputOf} from '@sevenish/contract';
import {skipToken, useQuery, type QueryKey, type SkipToken, type UseQueryOptions} from '@tanstack/react-query';
import {useServices} from '../useServices';
import type {Api, InputThen} from './createApi';
import {queryKey} from './keys';
import type {Send} from './send';
import {useReloadOnReturn} from './useReloadOnReturn';

type Options<N extends EndpointName, Data> = Omit<UseQueryOptions<OutputOf<N>, Error, Data>, 'queryKey' | 'queryFn'>;

/** The key and the function, as `fetchQuery` and `useQueries` take them. */
export function apiQuery<N extends EndpointName>(api: Api, name: N, input: InputOf<N>) {
    return {
        queryKey: queryKey(name, input) as QueryKey,
        queryFn: ({signal}: {signal: AbortSignal}) => (api.call as Send)(name, input, {signal}),
    };
}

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
    return useQuery<OutputOf<N>, Error, Data>({...options, ...query});
}
