import type {FlashListRef, ViewToken} from '@shopify/flash-list';
import {useEffect, useState, type RefObject} from 'react';
import {isUnsent, type ThreadItem} from '../../entities/thread';

// The second rule covers a message so tall that half of it never fits.
const IN_VIEW = [{itemVisiblePercentThreshold: 50}, {viewAreaCoveragePercentThreshold: 50}];

const seqOf = (item: ThreadItem | undefined) => (item && !isUnsent(item) ? item.seq : 0);

/** The newest message that has been in view, and the list's `viewabilityConfigCallbackPairs` that find it. */
export function useSeenSeq(list: RefObject<FlashListRef<ThreadItem> | null>, items: ThreadItem[]) {
    const [seenSeq, setSeenSeq] = useState(0);

    function onViewableItemsChanged({viewableItems}: {viewableItems: ViewToken<ThreadItem>[]}) {
        setSeenSeq(before => Math.max(before, ...viewableItems.map(({item}) => seqOf(item))));
    }

    // The list tracks indexes, and doesn't report new messages that take the same indexes.
    useEffect(() => list.current?.recomputeViewableItems(), [list, items]);

    return {seenSeq, watchers: IN_VIEW.map(viewabilityConfig => ({viewabilityConfig, onViewableItemsChanged}))};
}
