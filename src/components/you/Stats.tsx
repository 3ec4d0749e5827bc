import type {OutputOf} from '@sevenish/contract';
import {useWindowDimensions, View} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    /** Undefined while the stats load. */
    counts?: OutputOf<'getMyStats'>;
}

const COUNTS = [
    ['placesRated', 'Places rated', 'You/Ratings'],
    ['photosShared', 'Photos shared', 'You/Photos'],
    ['placesSaved', 'Places saved', 'Lists/All'],
] as const;

/** A tile wraps to its own line rather than cut its count short. */
const DIGIT_WIDTH = 17;
const LEAST_DIGITS = 3;

const useStyles = themedStyles(colors => ({
    stats: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: GUTTER},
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
    const {fontScale} = useWindowDimensions();
    const textOf = (count?: number) => count?.toLocaleString('en-US') ?? '–';
    const widthOf = (count?: number) => Math.max(textOf(count).length, LEAST_DIGITS) * DIGIT_WIDTH * fontScale;
    return (
        <View style={styles.stats}>
            {COUNTS.map(([name, label, route]) => (
                <Touchable
                    key={name}
                    onPress={() => push(route)}
                    aria-label={`${label}: ${counts?.[name] ?? 'loading'}`}
                    style={[styles.stat, {minWidth: widthOf(counts?.[name])}]}>
                    <Text variant="title" color="brand" numberOfLines={1} adjustsFontSizeToFit>
                        {textOf(counts?.[name])}
                    </Text>
                    <Text variant="captionBold" color="brand" style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
