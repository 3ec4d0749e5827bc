import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Findings} from '../../entities/findings';

const KEY = ['lastFindings'];

/** The one search that outlasts a restart. Each answer that has places replaces it, so no history builds up. */
export function useLastFindings(answer: Findings | undefined) {
    const queries = useQueryClient();
    const {data, isFetchedAfterMount} = useQuery<Findings>({queryKey: KEY, queryFn: skipToken});
    useEffect(() => {
        if (answer && answer.places.length > 0) {
            queries.setQueryData(KEY, answer);
        }
    }, [queries, answer]);
    return {findings: data, fromEarlierLaunch: !isFetchedAfterMount};
}
