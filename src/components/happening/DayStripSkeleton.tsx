import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Loading from '../Loading';
import SkeletonShape from '../SkeletonShape';

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8},
    day: {flex: 1},
});

export default function DayStripSkeleton() {
    return (
        <Loading style={styles.strip}>
            {range(7).map(day => (
                <View key={day} style={styles.day}>
                    <SkeletonShape height={56} radius={RADIUS} />
                </View>
            ))}
        </Loading>
    );
}
