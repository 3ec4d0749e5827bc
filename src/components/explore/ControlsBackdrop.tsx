import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../hooks/theme/useColors';

const styles = StyleSheet.create({
    backdrop: {position: 'absolute', top: 0, left: 0, right: 0, bottom: -20, pointerEvents: 'none'},
});

/** Fades the map behind the status bar and the controls, so that they stay readable. */
export default function ControlsBackdrop() {
    const {line: haze} = useColors();
    const fade = useId();
    return (
        <View aria-hidden style={styles.backdrop}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset={0.25} stopColor={haze} stopOpacity={1} />
                        <Stop offset={0.78} stopColor={haze} stopOpacity={0.86} />
                        <Stop offset={1} stopColor={haze} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${fade})`} />
            </Svg>
        </View>
    );
}
