import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** How far a finger or a pointer may slip before it is dragging. */
export const SLOP = 8;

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
