import {ScrollView, StyleSheet} from 'react-native';
import {FILTER_TITLES, summarizeFilters, withFilters, type FilterTopic} from '../../entities/filters';
import {removableChips} from '../../entities/searchChips';
import {filtersInForce, withFiltersInForce} from '../../entities/searchTerms';
import type {Search} from '../../hooks/explore/useSearch';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';

interface Props {
    search: Search;
    floating?: boolean;
    onRefine(topic: FilterTopic): void;
}

const styles = StyleSheet.create({
    strip: {flexGrow: 0},
    chips: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6},
});

/** Typed filters come first. Open now toggles at once, and the other chips open their part of the Refine sheet. */
export default function FilterChips({search, floating, onRefine}: Props) {
    const {filters, data, refine} = search;
    const inForce = filtersInForce(search);
    const summaries = summarizeFilters(filters);
    const {typed, chosen} = removableChips(search, data?.within);

    const removable = ({title, rest}: (typeof typed)[number]) => (
        <Chip
            key={title}
            {...{title, floating}}
            removable
            selected
            role="button"
            label={`Remove ${title}`}
            onPress={() => refine(rest)}
        />
    );
    const chip = (topic: FilterTopic) => (
        <Chip
            floating={floating}
            role="button"
            title={summaries[topic] ?? FILTER_TITLES[topic]}
            label={summaries[topic] && `${FILTER_TITLES[topic]}: ${summaries[topic]}`}
            selected={summaries[topic] !== undefined}
            onPress={() => onRefine(topic)}
        />
    );
    const openNow = inForce.openNow === filters.openNow && (
        <Chip
            floating={floating}
            title="Open now"
            selected={Boolean(filters.openNow)}
            onPress={() => refine(withFiltersInForce(search, withFilters(inForce, {openNow: !filters.openNow})))}
        />
    );
    return (
        <ScrollView
            // Remounting scrolls the strip back to the left, where a newly typed chip is.
            key={typed.length}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}>
            {typed.map(removable)}
            {summaries.hours ? chip('hours') : openNow}
            {chosen.map(removable)}
            {chip('minRating')}
            {chip('price')}
            {chip('cuisine')}
            {chip('amenities')}
        </ScrollView>
    );
}
