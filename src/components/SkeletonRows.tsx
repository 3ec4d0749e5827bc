import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {GUTTER, RADIUS} from '../styles/tokens';
import Loading from './Loading';
import SkeletonShape from './SkeletonShape';

interface Props {
    count?: number;
    /** The picture that each real row starts with. */
    leading?: 'avatar' | 'thumbnail';
}

const styles = StyleSheet.create({
    rows: {overflow: 'hidden', flexShrink: 1},
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12},
    lines: {flex: 1, gap: 10},
});

export default function SkeletonRows({count = 6, leading}: Props) {
    return (
        <Loading style={styles.rows}>
            {range(count).map(row => (
                <View key={row} style={styles.row}>
                    {leading === 'avatar' && <SkeletonShape width={44} height={44} radius={22} />}
                    {leading === 'thumbnail' && <SkeletonShape width={88} height={88} radius={RADIUS} />}
                    <View style={styles.lines}>
                        <SkeletonShape width={row % 2 ? '55%' : '70%'} height={16} />
                        <SkeletonShape width={row % 2 ? '35%' : '45%'} height={12} />
                    </View>
                </View>
            ))}
        </Loading>
    );
}
