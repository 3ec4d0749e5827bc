import type {ListEntry, ListSummary} from '@sevenish/contract';
import {entryAfter} from '../../entities/listChanges';
import {cachedEntry} from '../../services/lists/listCache';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';
import {useListChanges, useListIdsOf} from './useListChanges';
import {useLists} from './useLists';

export interface Listing {
    list: ListSummary;
    holds: boolean;
    /** Offline, a list can be known to hold the place while its entry, and so its note, is not on the phone. */
    entry?: ListEntry;
}

export const NOT_STORED = {meta: {persist: false}};

/** Each of the person's lists, with what it holds of one place. */
export function usePlaceLists(placeId: string) {
    const {queries} = useServices();
    const lists = useLists();
    const {data: answer} = useApiQuery('listLists', {restaurantId: placeId}, NOT_STORED);
    const listIds = useListIdsOf(placeId);
    const changes = useListChanges({placeId});

    function listingIn(list: ListSummary): Listing {
        const before = cachedEntry(queries, list.id, placeId);
        const entry = changes.filter(({listId}) => listId === list.id).reduce(entryAfter, before);
        return {list, entry, holds: entry !== undefined || (!answer && listIds.includes(list.id))};
    }

    return {...lists, data: lists.data?.map(listingIn)};
}
