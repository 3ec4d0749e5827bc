import {endsNearCenter, metersBetween, type Box, type Point} from '@sevenish/contract';
import {partialMatchKey} from '@tanstack/react-query';
import {sortBy, uniqBy} from 'es-toolkit';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {pagesAfter} from '../../entities/listChanges';
import {hasHours, hasWords, type ListFilters} from '../../entities/listFilters';
import {isTemporary} from '../../services/api/errors';
import {plainList, storedPages} from '../../services/lists/listCache';
import {usePagedQuery} from '../api/usePagedQuery';
import {useOffline} from '../connection/useOffline';
import {useMinute} from '../time/useMinute';
import {useServices} from '../useServices';
import {useListChanges} from './useListChanges';
import {NOT_STORED} from './usePlaceLists';

/** The server orders by the centre of a box on the grid, and the phone then by a point that it never sends. */
export interface Nearness {
    box: Box;
    from: Point;
}

/** A list's places, a page at a time: the last added first, or the nearest. Offline, the phone's copy is searched. */
export function useListPlaces(listId: string, {q, openNow, withUnknownHours}: ListFilters, near?: Nearness) {
    const {queries} = useServices();
    const now = useMinute();
    const offline = useOffline();
    const changes = useListChanges({listId});
    const isPlain = !q && !openNow && !near;
    const query = usePagedQuery(
        'listListPlaces',
        isPlain ? plainList(listId) : {...plainList(listId), q, openNow, withUnknownHours, bbox: near?.box},
        {
            // The rows stay while a search of the same list loads.
            placeholderData: (rows, earlier) =>
                earlier && partialMatchKey(earlier.queryKey, ['listListPlaces', {id: listId}]) ? rows : undefined,
            // Storing the boxes would leave a trail of where someone has been.
            ...(!isPlain && NOT_STORED),
        },
    );
    const usesCopy = !query.pages && isTemporary(query.error);
    const pages = usesCopy ? storedPages(queries, listId) : query.pages;
    const {lat, lng} = near?.from ?? {};
    const lastPage = pages?.at(-1);

    // In a dense street, the person's own nearest place may be on the next page.
    const closeCursor = near && lastPage && endsNearCenter(near.box, lastPage.items) ? lastPage.nextCursor : null;
    const loadMore = useEffectEvent(query.loadMore);
    useEffect(() => {
        if (closeCursor) {
            loadMore();
        }
    }, [closeCursor]);

    const matches = useMemo(() => {
        if (!pages && !(usesCopy && changes.length > 0)) {
            return undefined;
        }
        const rows = changes.reduce(pagesAfter, pages?.map(({items}) => items) ?? []).flat();
        const isAdded = (id: string) => changes.some(({kind, place}) => kind === 'add' && place.id === id);
        const found = uniqBy(rows, ({id}) => id).filter(
            row => !q || !(usesCopy || isAdded(row.id)) || hasWords(row, {q}),
        );
        return lat === undefined || lng === undefined ? found : sortBy(found, [row => metersBetween({lat, lng}, row)]);
    }, [pages, usesCopy, changes, q, lat, lng]);
    const data = useMemo(
        () => matches?.filter(row => hasHours(row, {openNow, withUnknownHours}, now)),
        [matches, openNow, withUnknownHours, now],
    );

    const leftOutOfCopy = () =>
        (matches ?? []).filter(row => hasHours(row, {openNow, withUnknownHours: true}, now)).length -
        (data?.length ?? 0);
    return {
        ...query,
        data,
        /** How many places Open now leaves out because nobody knows their hours. */
        unknownHours: usesCopy ? leftOutOfCopy() : (pages?.[0]?.unknownHours ?? 0),
        /** The rows come from a copy that lacks some of the list. */
        partial: (usesCopy || offline) && lastPage?.nextCursor !== null,
    };
}

export type ListPlaces = ReturnType<typeof useListPlaces>;
