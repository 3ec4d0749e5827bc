import type {ListDetails, ListEntry, OutputOf} from '@sevenish/contract';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {
    entryAfter,
    idsAfter,
    pagesAfter,
    withCountAfter,
    type ListChange,
    type ListedIds,
} from '../../entities/listChanges';
import type {ListFilters} from '../../entities/listFilters';
import {invalidate, pagedKey, queryKey, reload} from '../api/keys';
import {patch} from '../cache/liveQueries';

const PAGE_LENGTH = 50;

/** A list with no search, filter or position. Only these pages are stored for offline use. */
export const plainList = (listId: string) => ({id: listId, limit: PAGE_LENGTH});

export const storedPages = (queries: QueryClient, listId: string) =>
    queries.getQueryData(pagedKey('listListPlaces', plainList(listId)))?.pages;

/** A list's entry for a place: from the answer about that place, or else from the list's stored pages. */
export function cachedEntry(queries: QueryClient, listId: string, placeId: string): ListEntry | undefined {
    const answer = queries.getQueryData(queryKey('listLists', {restaurantId: placeId}));
    if (answer) {
        return answer.items.find(({id}) => id === listId)?.entry;
    }
    return storedPages(queries, listId)
        ?.flatMap(({items}) => items)
        .find(({id}) => id === placeId);
}

/** Puts a change that the server has taken into the cached answers, so that nothing flickers until they are reloaded. */
export function cacheChange(queries: QueryClient, change: ListChange): void {
    const {listId, place} = change;
    patch<ListedIds>(queries, queryKey('getListedPlaces'), ids => idsAfter(ids, change));
    patch<OutputOf<'listLists'>>(queries, queryKey('listLists', {restaurantId: place.id}), page => ({
        ...page,
        items: page.items.map(list => (list.id === listId ? {...list, entry: entryAfter(list.entry, change)} : list)),
    }));
    patch<OutputOf<'getListPins'>>(queries, queryKey('getListPins', {id: listId}), ({pins}) => {
        const others = pins.filter(({id}) => id !== place.id);
        return {pins: change.kind === 'remove' ? others : [place, ...others]};
    });
    patch<ListDetails>(queries, queryKey('getList', {id: listId}), list => withCountAfter(list, [change]));
    patch<OutputOf<'listLists'>>(queries, queryKey('listLists'), page => ({
        ...page,
        items: page.items.map(list => withCountAfter(list, [change])),
    }));

    // Only the server knows whether an added place belongs in a search.
    const plain = pagedKey('listListPlaces', plainList(listId));
    for (const query of queries.getQueryCache().findAll({queryKey: plain, exact: change.kind === 'add'})) {
        patch<InfiniteData<OutputOf<'listListPlaces'>>>(queries, query.queryKey, ({pages, pageParams}) => {
            const rows = pages.map(({items}) => items);
            return {pageParams, pages: pagesAfter(rows, change).map((items, index) => ({...pages[index]!, items}))};
        });
    }
}

/** Leaves out a whole list's pins, which are many, and which `cacheChange` keeps right. */
export function reloadAfterChanges(queries: QueryClient, listIds: Iterable<string>): void {
    const isFiltered = ({q, openNow}: ListFilters) => Boolean(q ?? openNow);
    for (const id of listIds) {
        void queries.invalidateQueries({
            queryKey: queryKey('getListPins', {id}),
            predicate: query => isFiltered(query.queryKey[1] as ListFilters),
        });
        void reload(queries, queryKey('getList', {id}));
        void reload(queries, queryKey('listListPlaces', {id}));
    }
    void invalidate(queries, 'listLists', 'getListedPlaces', 'getMyStats');
}
