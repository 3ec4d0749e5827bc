import type {Box, PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
    FILTER_TITLES,
    FILTER_TOPICS,
    withFilters,
    withoutTopic,
    type Filters,
    type FilterTopic,
} from '../../entities/filters';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';
import FilterChoices from './FilterChoices';

interface Props {
    /** Defaults to every topic. */
    topic?: FilterTopic;
    filters: Filters;
    places: readonly PlaceCard[];
    /** Where the search will look. */
    box: Box | undefined;
    onApply(filters: Filters): void;
    onClosed(): void;
}

const styles = StyleSheet.create({
    topic: {gap: 4, paddingHorizontal: GUTTER, paddingBottom: 14},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    clear: {flexGrow: 1},
    apply: {flexGrow: 8},
});

/** Choices stay a draft until they are applied, so any number of them costs one search. */
export default function RefineSheet({topic, filters, places, box, onApply, onClosed}: Props) {
    const [visible, setVisible] = useState(true);
    const [draft, setDraft] = useState(filters);

    function apply(chosen: Filters) {
        onApply(chosen);
        setVisible(false);
    }

    return (
        <Sheet
            visible={visible}
            title={topic ? FILTER_TITLES[topic] : 'Refine'}
            onClose={() => setVisible(false)}
            onClosed={onClosed}
            footer={
                <View style={styles.buttons}>
                    <Button
                        kind="tinted"
                        title="Clear"
                        label={topic ? undefined : 'Clear all'}
                        onPress={() => apply(topic ? withoutTopic(draft, topic) : {})}
                        style={styles.clear}
                    />
                    <Button title="Show places" onPress={() => apply(draft)} style={styles.apply} />
                </View>
            }>
            {(topic ? [topic] : FILTER_TOPICS).map(each => (
                <View key={each} style={styles.topic}>
                    {!topic && (
                        <Text role="heading" variant="bodyBold">
                            {FILTER_TITLES[each]}
                        </Text>
                    )}
                    <FilterChoices
                        topic={each}
                        filters={draft}
                        places={places}
                        box={box}
                        onChange={change => setDraft(withFilters(draft, change))}
                    />
                </View>
            ))}
        </Sheet>
    );
}
