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

/** Stands where a person's avatar would, in a row that is about no person. */
export default function IconAvatar({icon}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.circle}>
            <Icon name={icon} />
        </View>
    );
}
