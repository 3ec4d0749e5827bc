import {View} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import Icon, {type IconName} from './Icon';

interface Props {
    icon: IconName;
}

const useStyles = themedStyles(colors => ({
    badge: {
        width: 72,
        height: 72,
        borderRadius: 36,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.tint,
    },
}));

/** A large icon in a circle, for the top of a page. */
export default function IconBadge({icon}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.badge}>
            <Icon name={icon} size={34} />
        </View>
    );
}
