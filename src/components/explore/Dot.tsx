import {View} from 'react-native';
import {PIN} from '../../factories/pinNames';
import {themedStyles} from '../../hooks/theme/themedStyles';

interface Props {
    several: boolean;
    saved: boolean;
}

const LARGER = PIN.dot + 4;

const useStyles = themedStyles(colors => ({
    // A larger target would catch taps meant for the next dot.
    target: {width: 28, height: 28, alignItems: 'center', justifyContent: 'center'},
    dot: {
        width: PIN.dot,
        height: PIN.dot,
        borderRadius: LARGER / 2,
        borderWidth: 1.5,
        borderColor: colors.background,
        backgroundColor: colors.brand,
    },
    saved: {backgroundColor: colors.saved},
    several: {width: LARGER, height: LARGER},
}));

/** A result that has no name on the map, or several that are too close together to draw apart. */
export default function Dot({several, saved}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.target}>
            <View style={[styles.dot, several && styles.several, saved && styles.saved]} />
        </View>
    );
}
