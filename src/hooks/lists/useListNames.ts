import {keepPreviousData} from '@tanstack/react-query';
import {usePagedQuery} from '../api/usePagedQuery';

/** The names in a list that an import didn't find, or those of them that have the words. */
export function useListNames(listId: string, q: string | undefined) {
    return usePagedQuery('listListNames', {id: listId, q}, {placeholderData: keepPreviousData, meta: {persist: !q}});
}
