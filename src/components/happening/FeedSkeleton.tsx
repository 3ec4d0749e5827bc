import {StyleSheet, View} from 'react-native';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Bone from '../Bone';
import SkeletonRows from '../SkeletonRows';

const styles = StyleSheet.create({
    banner: {paddingHorizontal: GUTTER, paddingTop: 12},
});

export default function FeedSkeleton() {
    return (
        <>
            <View style={styles.banner}>
                <Bone height={120} radius={RADIUS} />
            </View>
            <SkeletonRows count={4} leading="thumbnail" />
        </>
    );
}
