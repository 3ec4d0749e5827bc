import {useId, useRef} from 'react';
import type {GestureResponderEvent, NativeTouchEvent, PressableProps} from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> & {control: string};

let lastTap: Touch | undefined;

function wasMeantForAnother(touch: Touch, before: Touch): boolean {
    return (
        touch.control !== before.control &&
        Math.abs(touch.timestamp - before.timestamp) < DOUBLE_TAP_MS &&
        Math.hypot(touch.pageX - before.pageX, touch.pageY - before.pageY) < DOUBLE_TAP_REACH
    );
}

/** Press handlers that ignore the second half of a double tap whose first half hit a different control. */
export function useAimedPress(props: Pick<PressableProps, 'onPress' | 'onPressIn'>, label?: string) {
    // The label is part of the identity, since a list reuses a row's controls for another row.
    const control = `${useId()} ${label}`;
    const underWay = useRef<Touch>(undefined);
    return {
        onPressIn(event: GestureResponderEvent) {
            const {pageX, pageY, timestamp} = event.nativeEvent;
            underWay.current = {control, pageX, pageY, timestamp};
            props.onPressIn?.(event);
        },
        onPress(event: GestureResponderEvent) {
            // A screen reader presses without a touch.
            const touch = underWay.current;
            underWay.current = undefined;
            if (!(touch && lastTap && wasMeantForAnother(touch, lastTap))) {
                lastTap = touch;
                props.onPress?.(event);
            }
        },
    };
}
