import type {OutputOf} from '@sevenish/contract';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Text from '../Text';

interface Props {
    /** Absent while they load. */
    counts?: OutputOf<'getMyStats'>;
}

const LABELS = [
    ['placesRated', 'Places rated'],
    ['photosShared', 'Photos shared'],
    ['placesSaved', 'Places saved'],
] as const;

const useStyles = themedStyles(colors => ({
    stats: {flexDirection: 'row', gap: 8, padding: GUTTER},
    stat: {
        flex: 1,
        alignItems: 'center',
        paddingHorizontal: 4,
        paddingVertical: 10,
        borderRadius: RADIUS,
        backgroundColor: colors.tint,
    },
    label: {textAlign: 'center'},
}));

export default function Stats({counts}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.stats}>
            {LABELS.map(([name, label]) => (
                <View
                    key={name}
                    accessible
                    role="group"
                    aria-label={`${label}: ${counts?.[name] ?? 'loading'}`}
                    style={styles.stat}>
                    <Text variant="title" color="brand">
                        {counts?.[name] ?? '–'}
                    </Text>
                    <Text variant="captionBold" color="brand" style={styles.label}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}
