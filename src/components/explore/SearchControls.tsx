import {useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {countFilters, type FilterTopic} from '../../entities/filters';
import type {Explore} from '../../hooks/explore/useExplore';
import {GUTTER} from '../../styles/tokens';
import FilterChips from './FilterChips';
import RefineSheet from './RefineSheet';
import SearchBar from './SearchBar';

interface Props {
    explore: Pick<Explore, 'name' | 'filters' | 'scope' | 'pannedTo' | 'places' | 'refine'>;
    onFocus(): void;
    onSubmit(): void;
    /** Stands beside the search bar. */
    children?: ReactNode;
}

const styles = StyleSheet.create({
    controls: {paddingTop: 6, pointerEvents: 'box-none'},
    top: {flexDirection: 'row', alignItems: 'center', gap: 8, marginHorizontal: GUTTER},
});

export default function SearchControls({
    explore: {name, filters, scope, pannedTo, places, refine},
    onFocus,
    onSubmit,
    children,
}: Props) {
    const {top} = useSafeAreaInsets();
    const [sheet, setSheet] = useState<{topic?: FilterTopic}>();

    function openSheet(topic?: FilterTopic) {
        Keyboard.dismiss();
        setSheet({topic});
    }

    return (
        <View style={[styles.controls, {marginTop: top}]}>
            <View style={styles.top}>
                <SearchBar
                    name={name}
                    onSearch={refine}
                    onFocus={onFocus}
                    onSubmit={onSubmit}
                    filterCount={countFilters(filters)}
                    onRefine={openSheet}
                />
                {children}
            </View>
            <FilterChips filters={filters} onChange={next => refine({filters: next})} onRefine={openSheet} />
            {sheet && (
                <RefineSheet
                    topic={sheet.topic}
                    filters={filters}
                    places={places}
                    box={pannedTo ?? scope?.box}
                    onApply={next => refine({filters: next})}
                    onClosed={() => setSheet(undefined)}
                />
            )}
        </View>
    );
}
