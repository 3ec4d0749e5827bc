import type {Box, PlaceCard} from '@sevenish/contract';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePickerSearch} from '../../hooks/explore/usePickerSearch';
import {useLists} from '../../hooks/lists/useLists';
import {isTemporary} from '../../services/api/errors';
import {GUTTER} from '../../styles/tokens';
import type {RowChoices} from '../explore/PlaceList';
import ResultsHeader from '../explore/ResultsHeader';
import ResultsList from '../explore/ResultsList';
import SearchControls from '../explore/SearchControls';
import ListPicker from '../lists/ListPicker';
import SegmentedControl from '../SegmentedControl';

interface Props extends Pick<RowChoices, 'tickedIds' | 'renderRow'> {
    /** Loads data for all rows. `places` is in an order that is safe to send. The order shown reveals the position. */
    renderList?(list: ReactElement, places: readonly PlaceCard[]): ReactElement;
    onPick(place: PlaceCard): void;
    excludedIds?: readonly string[];
    /** Such as 2027-01-15T19:00, on the places' clock. Places with unknown hours stay listed. */
    openAtLocal?: string;
    /** Where to search. Defaults to around the person. */
    near?: Box;
}

const SOURCES = [
    {value: 'search', title: 'Search'},
    {value: 'saved', title: 'Saved'},
] as const;

const styles = StyleSheet.create({
    sources: {marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4},
});

/** Explore's search without the map, and the person's lists, for choosing a place. It fills a screen. */
export default function PlacePicker({
    onPick,
    excludedIds,
    openAtLocal,
    near,
    tickedIds,
    renderRow,
    renderList = list => list,
}: Props) {
    const {bottom} = useSafeAreaInsets();
    const {search, nearness, offered} = usePickerSearch({excludedIds, openAtLocal, near});
    const lists = useLists().data?.filter(({placeCount}) => placeCount > 0) ?? [];
    const [chosen, setChosen] = useState<(typeof SOURCES)[number]['value']>();
    // The saved places are on the phone, so they can still be picked offline.
    const cannotSearch = !search.results && !search.editing && !search.words && isTemporary(search.error);
    const source = lists.length === 0 ? 'search' : (chosen ?? (cannotSearch ? 'saved' : 'search'));
    const rowChoices = {tickedIds, renderRow, onPress: onPick, roomBelow: bottom};
    return (
        <>
            {lists.length > 0 && (
                <SegmentedControl
                    label="Places"
                    options={SOURCES}
                    value={source}
                    onChange={setChosen}
                    style={styles.sources}
                />
            )}
            {source === 'saved' ? (
                <ListPicker
                    lists={lists}
                    near={nearness}
                    offered={offered}
                    rowChoices={rowChoices}
                    renderList={renderList}
                />
            ) : (
                <>
                    <SearchControls search={search} />
                    <ResultsHeader search={search} />
                    {renderList(<ResultsList search={search} {...rowChoices} />, search.results?.places ?? [])}
                </>
            )}
        </>
    );
}
