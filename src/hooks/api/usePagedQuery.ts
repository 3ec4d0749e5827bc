import type {InputOf, OutputOf, Page} from '@sevenish/contract';
import {useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryOptions} from '@tanstack/react-query';
import {useMemo} from 'react';
import {pagedKey} from '../../services/api/keys';
import type {ItemOf, ListName} from '../../services/api/queries';
import type {Send} from '../../services/api/send';
import {useNoteOutdated} from '../connection/useOutdated';
import {useServices} from '../useServices';
import {useReloadOnReturn} from './useReloadOnReturn';

type Cursor = string | null;
type Options<Reply> = Omit<
    UseInfiniteQueryOptions<Reply, Error, InfiniteData<Reply>, QueryKey, Cursor>,
    'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

/** What `PagedList` shows. To show rows of another shape, spread one and replace its `data`. */
export interface PagedQuery<Item> {
    data: Item[] | undefined;
    error: Error | null;
    hasMore: boolean;
    moreFailed: boolean;
    loadMore(): void;
    refetch(): Promise<unknown>;
}

const asPage = <N extends ListName>(reply: unknown) => reply as Page<ItemOf<N>>;

export function usePagedQuery<N extends ListName>(name: N, input: InputOf<N>, options?: Options<OutputOf<N>>) {
    const call = useServices().api.call as Send;
    const queryKey: QueryKey = pagedKey(name, input);
    const query = useInfiniteQuery({
        ...options,
        queryKey,
        queryFn: ({pageParam, signal}) => call(name, Object.assign({}, input, {cursor: pageParam}), {signal}),
        initialPageParam: null as Cursor,
        getNextPageParam: page => asPage<N>(page).nextCursor,
    });
    useReloadOnReturn(queryKey);
    useNoteOutdated(query.isRefetchError, query.error);
    const pages = query.data?.pages;

    async function loadMore() {
        const result = await query.fetchNextPage({cancelRefetch: false});
        // That call may only have joined a reload that was under way.
        if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length) {
            await result.fetchNextPage({cancelRefetch: false});
        }
    }

    return {
        data: useMemo(() => pages?.flatMap(page => asPage<N>(page).items), [pages]),
        pages,
        error: query.error,
        hasMore: query.hasNextPage,
        moreFailed: query.isFetchNextPageError,
        loadMore() {
            if (query.hasNextPage) {
                void loadMore();
            }
        },
        refetch: () => query.refetch(),
    };
}
