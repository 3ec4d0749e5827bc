import {useWindowDimensions, View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Text from '../Text';

interface Props {
    count: number;
    muted?: boolean;
}

const MOST_COUNTED = 99;
const DIAMETER = 20;

const useStyles = themedStyles(colors => ({
    count: {
        alignItems: 'center',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: 20,
        backgroundColor: colors.brand,
    },
    muted: {backgroundColor: colors.muted},
}));

export default function UnreadCount({count, muted}: Props) {
    const styles = useStyles();
    const minWidth = DIAMETER * useWindowDimensions().fontScale;
    return count > 0 ? (
        <View style={[styles.count, muted && styles.muted, {minWidth}]}>
            <Text variant="captionBold" color="onBrand">
                {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
            </Text>
        </View>
    ) : null;
}
