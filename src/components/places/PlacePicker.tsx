import {PLACE_LIMITS, type PlaceCard} from '@sevenish/contract';
import {FlashList} from '@shopify/flash-list';
import {uniqBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDefaultScope} from '../../hooks/location/useDefaultScope';
import {usePlaceSearch, useRankedPlaces} from '../../hooks/places/usePlaceSearch';
import {useDebounced} from '../../hooks/time/useDebounced';
import {GUTTER} from '../../styles/tokens';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import SearchField from '../SearchField';
import SkeletonRows from '../SkeletonRows';
import MapDataCredit from './MapDataCredit';
import PlaceRow, {placeRowType} from './PlaceRow';

interface Props {
    onPick(place: PlaceCard): void;
    /** These come before the nearby places until a name is typed. Saved places suit. */
    suggested?: readonly PlaceCard[];
    excludedIds?: readonly string[];
    /** In place of the usual row, which speaks of the present moment. */
    renderRow?(place: PlaceCard, rows: readonly PlaceCard[]): ReactElement;
}

const styles = StyleSheet.create({
    field: {marginHorizontal: GUTTER, marginVertical: 10},
});

/** A name search over the places round the person. It fills a screen. */
export default function PlacePicker({onPick, suggested = [], excludedIds = [], renderRow}: Props) {
    const {bottom} = useSafeAreaInsets();
    const [typed, setTyped] = useState('');
    const name = useDebounced(typed.trim());
    const scope = useDefaultScope();
    const query = usePlaceSearch(scope && {bbox: scope.box, q: name || undefined});
    const found = useRankedPlaces(query.data);
    const places = uniqBy([...(name ? [] : suggested), ...found], ({id}) => id).filter(
        ({id}) => !excludedIds.includes(id),
    );
    return (
        <>
            <SearchField
                label="Search restaurants"
                value={typed}
                onChangeText={setTyped}
                maxLength={PLACE_LIMITS.name}
                style={styles.field}
            />
            <QueryState
                query={{...query, data: query.data || places.length > 0 ? places : undefined}}
                skeleton={<SkeletonRows leading="thumbnail" />}>
                {rows => (
                    <FlashList
                        key={query.data?.search.q}
                        data={rows}
                        keyExtractor={({id}) => id}
                        getItemType={placeRowType}
                        renderItem={({item}) => renderRow?.(item, rows) ?? <PlaceRow place={item} onPress={onPick} />}
                        keyboardShouldPersistTaps="handled"
                        keyboardDismissMode="on-drag"
                        maintainVisibleContentPosition={{disabled: true}}
                        contentContainerStyle={{paddingBottom: bottom}}
                        ListEmptyComponent={
                            <EmptyState
                                icon="magnify"
                                title="No places found"
                                message="Try another name or a cuisine."
                            />
                        }
                        ListFooterComponent={rows.some(({fromOsm}) => fromOsm) ? MapDataCredit : null}
                    />
                )}
            </QueryState>
        </>
    );
}
