import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** How far a finger may slip before it is dragging. It is under the 8 points at which Android starts to scroll. */
export const SLOP = 6;

/** Press handlers for a control that can be dragged along, and so may still be under the pointer when a drag ends. */
export function useTap(onTap: () => void) {
    const start = useRef<{pageX: number; pageY: number}>(undefined);
    return {
        onPressIn({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
            start.current = {pageX, pageY};
        },
        onPress(event: GestureResponderEvent) {
            const from = start.current;
            start.current = undefined;
            const dragged =
                from &&
                Math.hypot(event.nativeEvent.pageX - from.pageX, event.nativeEvent.pageY - from.pageY) > 2 * SLOP;
            if (!dragged) {
                onTap();
            }
        },
    };
}
