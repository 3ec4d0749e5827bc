import {StyleSheet, View} from 'react-native';
import {countFilters} from '../../entities/filters';
import type {Explore} from '../../services/explore/useExplore';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import IconBadge from '../IconBadge';
import Text from '../Text';

interface Props {
    explore: Pick<Explore, 'name' | 'filters' | 'refine'>;
    onAddPlace(): void;
}

const styles = StyleSheet.create({
    state: {alignItems: 'center', gap: 14, padding: GUTTER},
    words: {maxWidth: 320, textAlign: 'center'},
});

/** Shorter than other empty states, so that its button shows in a half-raised panel. The panel's header is its title. */
export default function NoResults({explore: {name, filters, refine}, onAddPlace}: Props) {
    const filtered = countFilters(filters) > 0;
    const advice = name
        ? `Nothing around here matches “${name}”. Check the spelling, or add the place if it’s missing.`
        : 'Nothing is listed here yet. Search for a city by name, or add a place that you know.';
    return (
        <View style={styles.state}>
            <IconBadge icon={filtered ? 'filter-remove-outline' : 'map-search-outline'} />
            <Text color="muted" style={styles.words}>
                {filtered ? 'Try fewer filters, or another area.' : advice}
            </Text>
            {filtered ? (
                <Button kind="tinted" title="No places match — clear filters" onPress={() => refine({filters: {}})} />
            ) : (
                <Button kind="tinted" icon="plus" title="Add a missing place" onPress={onAddPlace} />
            )}
        </View>
    );
}
