import {countOf, formatRating, MAX_STARS, type RatingSummary} from '@sevenish/contract';
import {rangeRight} from 'es-toolkit';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Meter from '../Meter';
import Text from '../Text';
import Stars from './Stars';

interface Props {
    summary: RatingSummary | undefined;
}

const useStyles = themedStyles(colors => ({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 24,
        padding: GUTTER,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    score: {alignItems: 'center', gap: 2},
    average: {fontSize: 40, lineHeight: 46},
    bars: {flex: 1, gap: 2},
    bar: {flexDirection: 'row', alignItems: 'center', gap: 8},
    digit: {fontVariant: ['tabular-nums']},
    meter: {flex: 1},
}));

/** The average beside a bar for each star. Nothing shows until the first rating. */
export default function RatingBars({summary}: Props) {
    const styles = useStyles();
    if (!summary?.ratingCount) {
        return null;
    }
    const {ratingAvg, ratingCount, starCounts} = summary;
    return (
        <View style={styles.summary}>
            <View style={styles.score}>
                <Text variant="title" style={styles.average}>
                    {formatRating(ratingAvg)}
                </Text>
                <Stars stars={ratingAvg} />
                <Text variant="secondary">{countOf(ratingCount, 'rating')}</Text>
            </View>
            <View style={styles.bars}>
                {rangeRight(1, MAX_STARS + 1).map(stars => {
                    const count = starCounts[stars - 1] ?? 0;
                    return (
                        <View
                            key={stars}
                            accessible
                            role="img"
                            aria-label={`${countOf(stars, 'star')}: ${countOf(count, 'rating')}`}
                            style={styles.bar}>
                            <Text variant="caption" style={styles.digit}>
                                {stars}
                            </Text>
                            <View style={styles.meter}>
                                <Meter share={count / ratingCount} color="stars" />
                            </View>
                        </View>
                    );
                })}
            </View>
        </View>
    );
}
