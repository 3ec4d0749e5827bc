import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import Loading from '../Loading';
import SkeletonShape from '../SkeletonShape';

const WIDTHS = [210, 140, 170, 220];

const styles = StyleSheet.create({
    thread: {flex: 1, justifyContent: 'flex-end', gap: 6, padding: GUTTER},
    mine: {alignItems: 'flex-end'},
});

export default function ThreadSkeleton() {
    return (
        <Loading style={styles.thread}>
            {WIDTHS.map((width, index) => (
                <View key={width} style={index % 2 === 1 && styles.mine}>
                    <SkeletonShape width={width} height={40} radius={20} />
                </View>
            ))}
        </Loading>
    );
}
