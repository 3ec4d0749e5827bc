import type {Amenity, PlaceCard} from '@sevenish/contract';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import MapDataCredit from '../places/MapDataCredit';
import PlaceRow, {placeRowType} from '../places/PlaceRow';
import PanelScrollView from './PanelScrollView';
import TickRow from './TickRow';

export interface RowChoices {
    onPress(place: PlaceCard): void;
    /** When set, each row has a checkbox, which `onPress` toggles. */
    tickedIds?: readonly string[];
    /** Replaces the usual row and its checkbox. */
    renderRow?(place: PlaceCard): ReactElement;
    /** The height of whatever covers the end of the list. */
    roomBelow: number;
}

interface Props
    extends RowChoices, Pick<FlashListProps<PlaceCard>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'> {
    places: readonly PlaceCard[];
    /** Rows show the opening status at the time searched for. */
    then?: boolean;
    wanted?: Amenity[];
    footer?: ReactElement;
}

const FOLLOW_TOP = {disabled: true};

const idOf = ({id}: PlaceCard) => id;

export default function PlaceList({
    places,
    then,
    wanted,
    onPress,
    tickedIds,
    renderRow,
    roomBelow,
    footer,
    ...list
}: Props) {
    const renderItem = useCallback(
        ({item}: {item: PlaceCard}) => {
            if (renderRow) {
                return renderRow(item);
            }
            const row = (
                <PlaceRow
                    place={item}
                    then={then}
                    wanted={wanted}
                    besideControl={Boolean(tickedIds)}
                    onPress={onPress}
                />
            );
            return tickedIds ? (
                <TickRow label={item.name} ticked={tickedIds.includes(item.id)} onPress={() => onPress(item)}>
                    {row}
                </TickRow>
            ) : (
                row
            );
        },
        [then, wanted, onPress, tickedIds, renderRow],
    );
    return (
        <FlashList
            data={places}
            renderItem={renderItem}
            keyExtractor={idOf}
            getItemType={placeRowType}
            renderScrollComponent={PanelScrollView}
            maintainVisibleContentPosition={FOLLOW_TOP}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{paddingBottom: roomBelow}}
            ListFooterComponent={
                <>
                    {footer}
                    <MapDataCredit places={places} />
                </>
            }
            {...list}
        />
    );
}
