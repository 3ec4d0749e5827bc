import type {InputOf, OutputOf, Page} from '@sevenish/contract';
import {useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryOptions} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useMemo} from 'react';
import {pagedQuery, type Cursor, type ItemOf, type ListName} from '../../services/api/queries';
import {useNoteOutdated} from '../connection/useFailures';
import {useServices} from '../useServices';
import {useReloadOnReturn} from './useReloadOnReturn';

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

/** Adapts a list that has no pages for `PagedList`. */
export function asOnePage<Item>(query: Pick<PagedQuery<Item>, 'data' | 'error' | 'refetch'>): PagedQuery<Item> {
    return {...query, hasMore: false, moreFailed: false, loadMore: noop};
}

const asPage = <N extends ListName>(reply: unknown) => reply as Page<ItemOf<N>>;

export function usePagedQuery<N extends ListName>(name: N, input: InputOf<N>, options?: Options<OutputOf<N>>) {
    const paged = pagedQuery(useServices().api, name, input);
    const query = useInfiniteQuery({...options, ...paged});
    useReloadOnReturn(paged.queryKey);
    useNoteOutdated(query.isRefetchError, query.error);
    const pages = query.data?.pages;

    async function loadMore() {
        const result = await query.fetchNextPage({cancelRefetch: false});
        // The call above may have joined a running reload instead of fetching a page.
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
