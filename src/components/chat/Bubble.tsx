import {View} from 'react-native';
import {themedStyles} from '../../styles/theme';
import Text from '../Text';

const INKS = {mine: 'onBrand', theirs: 'text', removed: 'muted'} as const;

interface Props {
    kind: keyof typeof INKS;
    text: string;
}

const useStyles = themedStyles(colors => ({
    bubble: {paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20},
    mine: {backgroundColor: colors.brand},
    theirs: {backgroundColor: colors.raised},
    removed: {borderWidth: 1, borderColor: colors.line},
}));

export default function Bubble({kind, text}: Props) {
    const styles = useStyles();
    return (
        <View style={[styles.bubble, styles[kind]]}>
            <Text color={INKS[kind]}>{text}</Text>
        </View>
    );
}
