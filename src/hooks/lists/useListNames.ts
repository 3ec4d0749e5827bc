import {keepPreviousData} from '@tanstack/react-query';
import {usePagedQuery} from '../api/usePagedQuery';

/** A list's name-only entries, optionally filtered by a search. */
export function useListNames(listId: string, q: string | undefined) {
    return usePagedQuery('listListNames', {id: listId, q}, {placeholderData: keepPreviousData, meta: {persist: !q}});
}
