import {View} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import {GUTTER} from '../styles/tokens';
import Text from './Text';

interface Props {
    title: string;
}

const useStyles = themedStyles(colors => ({
    header: {paddingHorizontal: GUTTER, paddingVertical: 5, backgroundColor: colors.raised},
}));

export default function SectionHeader({title}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <Text role="heading" variant="secondaryBold" color="muted">
                {title}
            </Text>
        </View>
    );
}
