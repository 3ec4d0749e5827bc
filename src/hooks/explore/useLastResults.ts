import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {SearchResults} from '../../entities/searchResults';

// Phones have stored their last search under this key.
const KEY = ['lastFindings'];

/** The one search that outlasts a restart. Each answer that has places replaces it, so no history builds up. */
export function useLastResults(answer: SearchResults | undefined) {
    const queries = useQueryClient();
    const {data, isFetchedAfterMount} = useQuery<SearchResults>({queryKey: KEY, queryFn: skipToken});
    useEffect(() => {
        if (answer && answer.places.length > 0) {
            queries.setQueryData(KEY, answer);
        }
    }, [queries, answer]);
    return {results: data, fromEarlierLaunch: !isFetchedAfterMount};
}
