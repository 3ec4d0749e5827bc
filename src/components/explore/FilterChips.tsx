import {ScrollView, StyleSheet} from 'react-native';
import {FILTER_TITLES, summarizeFilters, withFilters, type Filters, type FilterTopic} from '../../entities/filters';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';

interface Props {
    filters: Filters;
    onChange(filters: Filters): void;
    onRefine(topic: FilterTopic): void;
}

const styles = StyleSheet.create({
    strip: {flexGrow: 0},
    chips: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6},
});

/** Open now takes one tap. The others open their own part of the Refine sheet, and show what it is set to. */
export default function FilterChips({filters, onChange, onRefine}: Props) {
    const summaries = summarizeFilters(filters);
    const chip = (topic: FilterTopic) => (
        <Chip
            floating
            role="button"
            title={summaries[topic] ?? FILTER_TITLES[topic]}
            label={summaries[topic] && `${FILTER_TITLES[topic]}: ${summaries[topic]}`}
            selected={summaries[topic] !== undefined}
            onPress={() => onRefine(topic)}
        />
    );
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}>
            {summaries.hours ? (
                chip('hours')
            ) : (
                <Chip
                    floating
                    title="Open now"
                    selected={Boolean(filters.openNow)}
                    onPress={() => onChange(withFilters(filters, {openNow: !filters.openNow}))}
                />
            )}
            {chip('minRating')}
            {chip('price')}
            {chip('cuisine')}
            {chip('amenities')}
        </ScrollView>
    );
}
