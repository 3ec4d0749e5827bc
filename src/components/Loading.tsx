import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

interface Props {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Pulses the skeleton shapes inside it together. A screen reader announces them once. */
export default function Loading({children, style}: Props) {
    const opacity = useSharedValue(1);
    const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
        return () => cancelAnimation(opacity);
    }, [opacity]);
    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulse]}>
            {children}
        </Animated.View>
    );
}
