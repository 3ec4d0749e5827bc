import {formatRating, MAX_STARS} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import Icon, {type IconName} from '../Icon';

interface Props {
    /** Drawn to the nearest half. */
    stars: number;
}

const styles = StyleSheet.create({
    stars: {flexDirection: 'row'},
});

function starIcon(filled: number): IconName {
    if (filled >= 0.75) {
        return 'star';
    }
    return filled >= 0.25 ? 'star-half-full' : 'star-outline';
}

export default function Stars({stars}: Props) {
    return (
        <View
            accessible
            role="img"
            aria-label={`${Number(formatRating(stars))} out of ${MAX_STARS} stars`}
            style={styles.stars}>
            {range(MAX_STARS).map(before => (
                <Icon key={before} name={starIcon(stars - before)} size={16} color="stars" />
            ))}
        </View>
    );
}
