import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {FIXED_COLORS} from '../../styles/tokens';

const [ZENITH, MIDDLE, HORIZON] = FIXED_COLORS.sky;

interface Props {
    children: ReactNode;
}

const styles = StyleSheet.create({
    sky: {flex: 1, backgroundColor: MIDDLE},
});

export default function EveningSky({children}: Props) {
    const gradientId = useId();
    return (
        <View style={styles.sky}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={ZENITH} />
                        <Stop offset={0.62} stopColor={MIDDLE} />
                        <Stop offset={1} stopColor={HORIZON} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
            {children}
        </View>
    );
}
