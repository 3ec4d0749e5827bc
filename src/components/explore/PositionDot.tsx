import {StyleSheet, View} from 'react-native';
import {POSITION_COLORS} from '../../styles/placeColors';
import {FIXED_COLORS} from '../../styles/tokens';

const styles = StyleSheet.create({
    halo: {padding: 10, borderRadius: 19, backgroundColor: POSITION_COLORS.halo},
    dot: {
        width: 18,
        height: 18,
        borderRadius: 9,
        borderWidth: 3,
        borderColor: FIXED_COLORS.white,
        backgroundColor: POSITION_COLORS.dot,
    },
});

export default function PositionDot() {
    return (
        <View style={styles.halo}>
            <View style={styles.dot} />
        </View>
    );
}
