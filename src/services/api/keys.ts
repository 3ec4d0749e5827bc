import type {EndpointName, InputOf, OutputOf} from '@sevenish/contract';
import type {DataTag, InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';

/** Every key starts with its endpoint's name, and carries the type of its data for `setQueryData`. */
export function queryKey<N extends EndpointName>(name: N, input?: InputOf<N>) {
    return [name, input ?? {}] as readonly unknown[] as DataTag<readonly unknown[], OutputOf<N>>;
}

export function pagedKey<N extends EndpointName>(name: N, input?: InputOf<N>) {
    const key: readonly unknown[] = [...queryKey(name, input), 'pages'];
    return key as DataTag<readonly unknown[], InfiniteData<OutputOf<N>, string | null>>;
}

/** Reloads the active queries whose keys have this prefix, and marks the inactive ones as stale. */
export async function reload(queries: QueryClient, keyStart: QueryKey): Promise<void> {
    // Invalidating doesn't restart a running first load, whose old answer would then count as fresh.
    await queries.cancelQueries({queryKey: keyStart, type: 'active', predicate: ({state}) => state.data === undefined});
    await queries.invalidateQueries({queryKey: keyStart});
}

/** Reloads these endpoints, whatever their input. */
export async function invalidate(queries: QueryClient, ...names: EndpointName[]): Promise<void> {
    await Promise.all(names.map(name => reload(queries, [name])));
}
