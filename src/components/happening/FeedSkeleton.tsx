import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Loading from '../Loading';
import SkeletonShape from '../SkeletonShape';

const styles = StyleSheet.create({
    cards: {flexShrink: 1, overflow: 'hidden'},
    card: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12},
});

export default function FeedSkeleton() {
    return (
        <Loading style={styles.cards}>
            {range(3).map(card => (
                <View key={card} style={styles.card}>
                    <SkeletonShape height={120} radius={RADIUS} />
                    <SkeletonShape width="65%" height={16} />
                    <SkeletonShape width="40%" height={12} />
                </View>
            ))}
        </Loading>
    );
}
