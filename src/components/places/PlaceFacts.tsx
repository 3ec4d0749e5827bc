import {formatRating, priceAndCuisines} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {DescribedPlace} from '../../entities/placeWording';
import {keepUnits} from '../../utils/keepUnits';
import Icon from '../Icon';
import Text from '../Text';

interface Props {
    place: DescribedPlace;
    /** Ends the line: a distance or a street. */
    note?: string;
    /** Names every cuisine, on as many lines as that takes. */
    complete?: boolean;
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'baseline', gap: 3},
    star: {top: 2},
    words: {flex: 1},
});

/** Rating · price · cuisine, leaving out whatever is not known. */
export default function PlaceFacts({place, note, complete}: Props) {
    const lines = Math.ceil(useWindowDimensions().fontScale);
    const rated = place.ratingCount > 0;
    const facts = compact([
        rated && ` (${place.ratingCount})`,
        ...priceAndCuisines(place, complete ? Infinity : 1),
        note,
    ]);
    return (
        facts.length > 0 && (
            <View style={styles.line}>
                {rated && <Icon name="star" size={16} color="stars" style={styles.star} />}
                <Text variant="secondary" numberOfLines={complete ? undefined : lines} style={styles.words}>
                    {rated && <Text variant="secondaryBold">{formatRating(place.ratingAvg)}</Text>}
                    {keepUnits(facts.join(' · '))}
                </Text>
            </View>
        )
    );
}
