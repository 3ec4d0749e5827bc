import type {OutputOf} from '@sevenish/contract';
import {View} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    /** Absent while they load. */
    counts?: OutputOf<'getMyStats'>;
}

const COUNTS = [
    ['placesRated', 'Places rated', 'You/Ratings'],
    ['photosShared', 'Photos shared', 'You/Photos'],
    ['placesSaved', 'Places saved', 'Lists/All'],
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
    const {push} = useNavigation();
    return (
        <View style={styles.stats}>
            {COUNTS.map(([name, label, route]) => (
                <Touchable
                    key={name}
                    onPress={() => push(route)}
                    aria-label={`${label}: ${counts?.[name] ?? 'loading'}`}
                    style={styles.stat}>
                    <Text variant="title" color="brand" numberOfLines={1} adjustsFontSizeToFit>
                        {counts?.[name] ?? '–'}
                    </Text>
                    <Text variant="captionBold" color="brand" style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
