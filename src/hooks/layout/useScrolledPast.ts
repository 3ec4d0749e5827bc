import {useRef, useState} from 'react';
import type {LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

/** Whether all but the last `rest` points of a part have scrolled out of view. The part takes `onLayout`. */
export function useScrolledPast(rest: number) {
    const [isPast, setPast] = useState(false);
    const edge = useRef(0);
    return {
        isPast,
        onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
            edge.current = layout.y + layout.height - rest;
        },
        onScroll({nativeEvent: {contentOffset}}: NativeSyntheticEvent<NativeScrollEvent>) {
            setPast(contentOffset.y > edge.current);
        },
    };
}
