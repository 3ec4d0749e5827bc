import {useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {countFilters, type FilterTopic} from '../../entities/filters';
import {filtersInForce, withFiltersInForce} from '../../entities/searchTerms';
import type {Search} from '../../hooks/explore/useSearch';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import FilterChips from './FilterChips';
import RefineSheet from './RefineSheet';
import SearchBar from './SearchBar';

interface Props {
    search: Search;
    /** Set when the controls float over a map, with no top bar above them. */
    floating?: boolean;
    onFocus?(): void;
    onSubmit?(): void;
    /** Stands beside the search bar. */
    children?: ReactNode;
}

const styles = StyleSheet.create({
    controls: {paddingTop: 6, pointerEvents: 'box-none'},
    top: {flexDirection: 'row', alignItems: 'center', gap: 8, marginHorizontal: GUTTER},
});

export default function SearchControls({search, floating, onFocus, onSubmit, children}: Props) {
    const {words, scope, pannedTo, places, refine, noteEditing} = search;
    const {searches} = useServices();
    const {top} = useSafeAreaInsets();
    const [sheet, setSheet] = useState<{topic?: FilterTopic}>();
    const filters = filtersInForce(search);

    function openSheet(topic?: FilterTopic) {
        Keyboard.dismiss();
        setSheet({topic});
    }

    return (
        <View style={[styles.controls, floating && {marginTop: top}]}>
            <View style={styles.top}>
                <SearchBar
                    words={words}
                    floating={floating}
                    onSearch={refine}
                    onFocus={() => {
                        noteEditing(true);
                        onFocus?.();
                    }}
                    onSubmit={sent => {
                        searches.remember(sent);
                        noteEditing(false);
                        onSubmit?.();
                    }}
                    filterCount={countFilters(search.filters)}
                    onRefine={openSheet}
                />
                {children}
            </View>
            <FilterChips search={search} floating={floating} onRefine={openSheet} />
            {sheet && (
                <RefineSheet
                    topic={sheet.topic}
                    filters={filters}
                    places={places}
                    box={pannedTo ?? scope?.box}
                    onApply={next => refine(withFiltersInForce(search, next))}
                    onClosed={() => setSheet(undefined)}
                />
            )}
        </View>
    );
}
