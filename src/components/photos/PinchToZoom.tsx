import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

interface Props {
    children: ReactNode;
}

const MOST_ZOOM = 5;
const AT_REST = {x: 0, y: 0, scale: 1};

const styles = StyleSheet.create({
    frame: {flex: 1},
    content: {flex: 1, transformOrigin: 'top left', pointerEvents: 'none'},
});

/** Keeps the pinched spot under the fingers, and springs back when they lift, so a swipe always turns the page. */
export default function PinchToZoom({children}: Props) {
    const spot = useSharedValue({x: 0, y: 0});
    const zoom = useSharedValue(AT_REST);
    const pinch = Gesture.Pinch()
        .onStart(({focalX, focalY}) => spot.set({x: focalX, y: focalY}))
        .onUpdate(event => {
            if (event.numberOfPointers > 1) {
                const scale = clamp(event.scale, 1, MOST_ZOOM);
                zoom.set({x: event.focalX - spot.get().x * scale, y: event.focalY - spot.get().y * scale, scale});
            }
        })
        .onEnd(() => zoom.set(withTiming(AT_REST)));
    const zoomed = useAnimatedStyle(() => {
        const {x, y, scale} = zoom.get();
        return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    });
    return (
        <GestureDetector gesture={pinch}>
            <View collapsable={false} style={styles.frame}>
                <Animated.View style={[styles.content, zoomed]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
