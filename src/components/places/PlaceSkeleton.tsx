import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Bone from '../Bone';
import Loading from '../Loading';

const styles = StyleSheet.create({
    summary: {gap: 12, padding: GUTTER},
});

export default function PlaceSkeleton() {
    return (
        <Loading>
            <Bone height={useWindowDimensions().width / 2} radius={0} />
            <View style={styles.summary}>
                <Bone width="65%" height={26} />
                <Bone width="50%" height={14} />
                <Bone width="40%" height={14} />
                <Bone height={58} radius={RADIUS} />
            </View>
        </Loading>
    );
}
