import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../styles/tokens';
import Gradient from '../Gradient';

const [ZENITH, MIDDLE, HORIZON] = FIXED_COLORS.sky;

const STOPS = [
    {offset: 0, color: ZENITH},
    {offset: 0.62, color: MIDDLE},
    {offset: 1, color: HORIZON},
];

interface Props {
    children: ReactNode;
}

const styles = StyleSheet.create({
    sky: {flex: 1, backgroundColor: MIDDLE},
});

export default function EveningSky({children}: Props) {
    return (
        <View style={styles.sky}>
            <Gradient stops={STOPS} />
            {children}
        </View>
    );
}
