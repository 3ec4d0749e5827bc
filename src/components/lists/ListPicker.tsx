import type {ListSummary, PlaceCard} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useListPlaces, type Nearness} from '../../hooks/lists/useListPlaces';
import {useDebounced} from '../../hooks/time/useDebounced';
import {GUTTER} from '../../styles/tokens';
import Chip from '../Chip';
import EmptyState from '../EmptyState';
import PlaceList, {type RowChoices} from '../explore/PlaceList';
import QueryState from '../QueryState';
import ListSearchField from './ListSearchField';

interface Props {
    /** At least one. */
    lists: ListSummary[];
    near: Nearness | undefined;
    /** Filters a list down to the places that can be picked. */
    offered(places: PlaceCard[]): PlaceCard[];
    rowChoices: RowChoices;
    renderList(list: ReactElement, places: readonly PlaceCard[]): ReactElement;
}

const styles = StyleSheet.create({
    controls: {paddingBottom: 4},
    lists: {gap: 8, paddingHorizontal: GUTTER},
});

/** The place picker's view of the person's lists, with the nearest places first. */
export default function ListPicker({lists, near, offered, rowChoices, renderList}: Props) {
    // Adding to a list moves it up in the server's order, but the chips must not move.
    const [firstLists] = useState(lists);
    const [listId, setListId] = useState(lists[0]!.id);
    const [words, setWords] = useState('');
    const rows = useListPlaces(listId, {q: useDebounced(words.trim()) || undefined}, near);
    // Sorted within each page, so that a new page doesn't change the requests for earlier pages.
    const inNeutralOrder = rows.pages?.flatMap(({items}) => sortBy(items, ['id'])) ?? [];
    return (
        <>
            <View style={styles.controls}>
                <ListSearchField words={words} onChange={setWords} />
                {firstLists.length > 1 && (
                    <ScrollView
                        horizontal
                        role="radiogroup"
                        aria-label="List"
                        showsHorizontalScrollIndicator={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.lists}>
                        {firstLists.map(({id, name}) => (
                            <Chip
                                key={id}
                                role="radio"
                                title={name}
                                selected={id === listId}
                                onPress={() => setListId(id)}
                            />
                        ))}
                    </ScrollView>
                )}
            </View>
            {renderList(
                <QueryState query={{...rows, data: rows.data && offered(rows.data)}}>
                    {places => (
                        <PlaceList
                            key={listId}
                            places={places}
                            onEndReached={rows.loadMore}
                            ListEmptyComponent={<EmptyState icon="magnify" title="Nothing here to pick" />}
                            {...rowChoices}
                        />
                    )}
                </QueryState>,
                inNeutralOrder,
            )}
        </>
    );
}
