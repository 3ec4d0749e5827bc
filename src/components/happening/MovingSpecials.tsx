import type {TonightSpecial} from '@sevenish/contract';
import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import {useScreenVisible} from '../../hooks/navigation/useScreenVisible';
import TickerSpecials from './TickerSpecials';

interface Props {
    specials: TonightSpecial[];
}

const MS_PER_POINT = 28;

const styles = StyleSheet.create({
    track: {flexDirection: 'row'},
});

/** Two copies slide by, so the loop has no gap. The scroll view only lets them be wider than the screen. */
export default function MovingSpecials({specials}: Props) {
    const [room, setRoom] = useState(0);
    const [lap, setLap] = useState(0);
    const [held, setHeld] = useState(false);
    const moving = useScreenVisible() && !held && lap > 0;
    const travelled = useSharedValue(0);
    const slide = useAnimatedStyle(() => ({transform: [{translateX: lap > 0 ? -(travelled.get() % lap) : 0}]}));

    useEffect(() => {
        if (moving) {
            const oneLap = withTiming(travelled.get() + lap, {duration: lap * MS_PER_POINT, easing: Easing.linear});
            travelled.set(withRepeat(oneLap, -1));
        }
        return () => cancelAnimation(travelled);
    }, [moving, lap, travelled]);

    return (
        <ScrollView
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
            onLayout={event => setRoom(event.nativeEvent.layout.width)}>
            <Animated.View style={[styles.track, slide]}>
                <View style={{minWidth: room}} onLayout={event => setLap(event.nativeEvent.layout.width)}>
                    <TickerSpecials specials={specials} onHold={setHeld} />
                </View>
                <TickerSpecials repeated specials={specials} onHold={setHeld} />
            </Animated.View>
        </ScrollView>
    );
}
