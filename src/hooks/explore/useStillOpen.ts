import {useMemo} from 'react';
import {withoutClosed, type SearchResults} from '../../entities/searchResults';
import {useMinute} from '../time/useMinute';

/** Takes a place off an Open now or Open at list in the minute that it closes. */
export function useStillOpen(results: SearchResults | undefined): SearchResults | undefined {
    const now = useMinute();
    return useMemo(() => results && withoutClosed(results, now), [results, now]);
}
