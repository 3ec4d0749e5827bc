import {PAGE_SIZE} from '@sevenish/contract';
import {useCallback, useMemo, useState} from 'react';
import {isUnsent, type ThreadItem} from '../../entities/thread';

const STEP = PAGE_SIZE.most;
const LENGTH = 2 * STEP;

const seqOf = (item: ThreadItem) => (isUnsent(item) ? Infinity : item.seq);

/** A window on a long thread, since the list lays out every item again whenever one is added. */
export function useListedItems(items: ThreadItem[]) {
    const [fromSeq, setFromSeq] = useState(Infinity);
    // The window moves in whole steps, so that a new message seldom shifts it.
    const lastStart = Math.max(0, Math.floor((items.length - LENGTH) / STEP) * STEP);
    const wanted = fromSeq === Infinity ? -1 : items.findIndex(item => seqOf(item) >= fromSeq);
    const reachesEnd = wanted < 0 || wanted >= lastStart;
    const start = reachesEnd ? lastStart : wanted;

    // FlashList keeps its scroll position only if the item count changes, so consecutive windows differ in length.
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
        // A window that starts at 0 includes the next page as soon as it loads.
        moveUp: () => setFromSeq(start > STEP ? seqOf(items[start - STEP]!) : 0),
        moveDown: () => setFromSeq(reachesEnd ? Infinity : seqOf(items[start + STEP]!)),
        moveToEnd: useCallback(() => setFromSeq(Infinity), []),
    };
}
