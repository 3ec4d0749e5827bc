import {PAGE_SIZE, type EndpointName, type InputOf, type OutputOf, type Page} from '@sevenish/contract';
import {queryOptions, type QueryKey} from '@tanstack/react-query';
import type {Api} from './createApi';
import {pagedKey, queryKey} from './keys';
import type {Send} from './send';

export type ListName = {[N in EndpointName]: OutputOf<N> extends Page<unknown> ? N : never}[EndpointName];
export type ItemOf<N extends ListName> = OutputOf<N> extends Page<infer Item> ? Item : never;
export type Cursor = string | null;
export type ShortListName = 'listConversations' | 'listCrews' | 'listFriends' | 'listFriendRequests';

// A screen finds the offline copy of a list only if it asks with the same input.
export const COMING_PLANS = {limit: PAGE_SIZE.most};

/** The key and the function, as `fetchQuery` and `useQueries` take them. */
export function apiQuery<N extends EndpointName>(api: Api, name: N, input: InputOf<N>) {
    return {
        queryKey: queryKey(name, input) as QueryKey,
        queryFn: ({signal}: {signal: AbortSignal}) => (api.call as Send)(name, input, {signal}),
    };
}

/** The query options for a list that comes a page at a time. */
export function pagedQuery<N extends ListName>(api: Api, name: N, input: InputOf<N>) {
    return {
        queryKey: pagedKey(name, input) as QueryKey,
        queryFn: ({pageParam, signal}: {pageParam: Cursor; signal: AbortSignal}) =>
            (api.call as Send)(name, Object.assign({}, input, {cursor: pageParam}), {signal}),
        initialPageParam: null as Cursor,
        getNextPageParam: (page: unknown) => (page as Page<unknown>).nextCursor,
    };
}

/** Every page of a list that stays short, so that it can be sorted, counted and searched on the phone. */
export function wholeList<N extends ShortListName>(api: Api, name: N) {
    return queryOptions({
        queryKey: [name, 'whole'],
        async queryFn() {
            const items: ItemOf<N>[] = [];
            let cursor: string | undefined;
            do {
                const input = {cursor, limit: PAGE_SIZE.most, ...(name === 'listConversations' && {groups: true})};
                const page = (await api.call<ShortListName>(name, input)) as Page<ItemOf<N>>;
                items.push(...page.items);
                cursor = page.nextCursor ?? undefined;
            } while (cursor);
            return items;
        },
    });
}
