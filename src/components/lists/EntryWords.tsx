import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Text from '../Text';

interface Props {
    note: string;
    /** Who added the entry, or which list it is in. */
    byline: string;
    /** Defaults to no limit. */
    lines?: number;
}

const useStyles = themedStyles(colors => ({
    words: {marginTop: 4, gap: 1},
    quoted: {paddingLeft: 8, borderLeftWidth: 2, borderColor: colors.brand},
}));

export default function EntryWords({note, byline, lines}: Props) {
    const styles = useStyles();
    return note || byline ? (
        <View style={[styles.words, note !== '' && styles.quoted]}>
            {note ? (
                <Text variant="secondary" color="text" numberOfLines={lines}>
                    {note}
                </Text>
            ) : null}
            {byline ? <Text variant="caption">{byline}</Text> : null}
        </View>
    ) : null;
}
