import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Loading from '../Loading';
import SkeletonShape from '../SkeletonShape';

const styles = StyleSheet.create({
    summary: {gap: 12, padding: GUTTER},
});

export default function PlaceSkeleton() {
    return (
        <Loading>
            <SkeletonShape height={useWindowDimensions().width / 2} radius={0} />
            <View style={styles.summary}>
                <SkeletonShape width="65%" height={26} />
                <SkeletonShape width="50%" height={14} />
                <SkeletonShape width="40%" height={14} />
                <SkeletonShape height={58} radius={RADIUS} />
            </View>
        </Loading>
    );
}
