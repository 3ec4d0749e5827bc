import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Icon, {type IconName} from '../Icon';

interface Props {
    icon: IconName;
}

const useStyles = themedStyles(colors => ({
    circle: {
        width: 44,
        height: 44,
        borderRadius: 22,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.tint,
    },
}));

/** An icon in the size and shape of an avatar. */
export default function IconAvatar({icon}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.circle}>
            <Icon name={icon} />
        </View>
    );
}
