import {PAGE_SIZE} from '@sevenish/contract';
import {useCallback, useMemo, useState} from 'react';
import {isUnsent, type ThreadItem} from '../../entities/thread';

const STEP = PAGE_SIZE.most;
const LENGTH = 2 * STEP;

const seqOf = (item: ThreadItem) => (isUnsent(item) ? Infinity : item.seq);

/** The part of a long thread that the list is given, since it lays out every item again whenever one is added. */
export function useListedItems(items: ThreadItem[]) {
    const [fromSeq, setFromSeq] = useState(Infinity);
    // In whole steps, so that a new message seldom moves the others.
    const lastStart = Math.max(0, Math.floor((items.length - LENGTH) / STEP) * STEP);
    const wanted = fromSeq === Infinity ? -1 : items.findIndex(item => seqOf(item) >= fromSeq);
    const reachesEnd = wanted < 0 || wanted >= lastStart;
    const start = reachesEnd ? lastStart : wanted;

    // FlashList keeps the reader's place only if the number of items changes, so no two parts in a row are as long.
    const firstSeq = items[start] && seqOf(items[start]);
    const [part, setPart] = useState({firstSeq, length: LENGTH - 1});
    if (part.firstSeq !== firstSeq) {
        setPart({firstSeq, length: part.length === LENGTH - 1 ? LENGTH - 2 : LENGTH - 1});
    }
    const end = reachesEnd ? undefined : start + part.length;

    return {
        listed: useMemo(() => items.slice(start, end), [items, start, end]),
        start,
        reachesEnd,
        // From 0, it takes in the next page as soon as that has loaded.
        moveUp: () => setFromSeq(start > STEP ? seqOf(items[start - STEP]!) : 0),
        moveDown: () => setFromSeq(reachesEnd ? Infinity : seqOf(items[start + STEP]!)),
        moveToEnd: useCallback(() => setFromSeq(Infinity), []),
    };
}
