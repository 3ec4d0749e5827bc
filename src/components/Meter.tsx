import {View} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import {useColors} from '../hooks/theme/useColors';
import type {Palette} from '../styles/tokens';

interface Props {
    /** From 0 to 1. */
    share: number;
    color: keyof Palette;
}

const useStyles = themedStyles(colors => ({
    track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line},
    fill: {height: '100%', borderRadius: 3},
}));

/** A thin, partly filled bar. Put the same value in words beside it. */
export default function Meter({share, color}: Props) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={styles.track}>
            <View style={[styles.fill, {width: `${share * 100}%`, backgroundColor: colors[color]}]} />
        </View>
    );
}
