import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Text from '../Text';

interface Props {
    count: number;
    muted?: boolean;
}

const MOST_COUNTED = 99;

const useStyles = themedStyles(colors => ({
    count: {
        minWidth: 20,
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
    return count > 0 ? (
        <View style={[styles.count, muted && styles.muted]}>
            <Text variant="captionBold" color="onBrand">
                {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
            </Text>
        </View>
    ) : null;
}
