import {PAGE_SIZE} from '@sevenish/contract';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import type {ThreadItem} from '../../entities/thread';
import {usePagedQuery, type PagedQuery} from '../api/usePagedQuery';
import {useServices} from '../useServices';

/** A thread from top to bottom: the older pages read so far, its newest messages, then those still unsent. */
export function useThreadItems(id: string): PagedQuery<ThreadItem> & {completeSeq: number} {
    const {threads, outbox} = useServices().chat;
    const {data: tail, error, refetch} = useQuery(threads.tailQuery(id));
    const unsent = useStore(outbox.store, state => state.items);

    const beforeSeq = tail?.hasOlder ? tail.messages[0]?.seq : undefined;
    const [wantedBefore, setWantedBefore] = useState(0);
    const older = usePagedQuery(
        'listMessages',
        {id, beforeSeq, limit: PAGE_SIZE.most},
        {enabled: wantedBefore === beforeSeq, staleTime: Infinity, gcTime: 0, meta: {persist: false}},
    );

    useEffect(
        () => () => {
            threads.shorten(id);
        },
        [threads, id],
    );

    const earlier = useMemo<ThreadItem[]>(() => [...(older.data ?? [])].reverse(), [older.data]);
    const data = useMemo(() => {
        const own = unsent.filter(({conversationId}) => conversationId === id);
        const isKnown = tail !== undefined || own.length > 0;
        return isKnown ? earlier.concat(tail?.messages ?? [], own) : undefined;
    }, [id, earlier, tail, unsent]);

    function loadMore() {
        if (!tail) {
            void refetch({cancelRefetch: false});
        } else if (wantedBefore !== beforeSeq) {
            setWantedBefore(beforeSeq ?? 0);
        } else if (older.data) {
            older.loadMore();
        } else {
            void older.refetch();
        }
    }

    const failure = tail ? older.error : error;
    return {
        data,
        error: failure,
        refetch,
        completeSeq: tail?.completeSeq ?? 0,
        hasMore: older.data ? older.hasMore : (tail?.hasOlder ?? true),
        moreFailed: failure !== null,
        loadMore,
    };
}
