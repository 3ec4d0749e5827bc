import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {countFilters} from '../../entities/filters';
import {widerBox} from '../../entities/searchScope';
import type {Explore} from '../../hooks/explore/useExplore';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import IconBadge from '../IconBadge';
import Text from '../Text';

interface Props {
    explore: Pick<Explore, 'name' | 'filters' | 'scope' | 'refine' | 'goTo'>;
    onAddPlace(): void;
}

const HEIGHT_FOR_PICTURE = 700;

const styles = StyleSheet.create({
    state: {alignItems: 'center', gap: 14, padding: GUTTER},
    words: {maxWidth: 320, textAlign: 'center'},
});

function wayForward({explore: {name, filters, scope, refine, goTo}, onAddPlace}: Props) {
    if (countFilters(filters) > 0) {
        const onPress = () => refine({filters: {}});
        return {advice: 'Try fewer filters, or another area.', title: 'No places match — clear filters', onPress};
    }
    const wider = !name && scope && widerBox(scope.box);
    if (wider) {
        const onPress = () => goTo({kind: 'area', name: 'the wider area', box: wider});
        return {advice: 'Nothing is listed right here.', title: 'Search a wider area', onPress};
    }
    const advice = name
        ? `Nothing around here matches “${name}”. Check the spelling, or add the place.`
        : 'Nothing is listed here yet. Type a city’s name to go there, or add a place that you know.';
    return {advice, title: 'Add a missing place', onPress: onAddPlace};
}

/** Shorter than other empty states, so that its button shows in a half-raised panel, whose header is its title. */
export default function NoResults(props: Props) {
    const {height} = useWindowDimensions();
    const {advice, ...action} = wayForward(props);
    return (
        <View style={styles.state}>
            {height >= HEIGHT_FOR_PICTURE && <IconBadge icon="map-search-outline" />}
            <Text color="muted" style={styles.words}>
                {advice}
            </Text>
            <Button kind="tinted" {...action} />
        </View>
    );
}
