import type {Area, PlaceCard} from '@sevenish/contract';
import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useAreasNamed} from '../../hooks/explore/useAreasNamed';
import type {Explore} from '../../hooks/explore/useExplore';
import {useOpenPlace} from '../../hooks/places/usePlace';
import MenuRow from '../MenuRow';
import PlaceRow, {placeRowType} from '../places/PlaceRow';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import NoResults from './NoResults';
import PanelScrollView from './PanelScrollView';
import ResultsFooter from './ResultsFooter';
import ResultsNotes from './ResultsNotes';

interface Props {
    explore: Explore;
    onArea(area: Area): void;
    onLocate(): void;
    onAddPlace(): void;
}

const FOLLOW_TOP = {disabled: true};

const idOf = ({id}: PlaceCard) => id;

export default function ResultsList({explore, onArea, onLocate, onAddPlace}: Props) {
    const {name, results, places, showsLast, error, refetch} = explore;
    const areas = useAreasNamed(name);
    const openPlace = useOpenPlace();
    const search = results?.search;
    const then = !showsLast && search?.openAtLocal !== undefined;
    const renderRow = useCallback(
        ({item}: {item: PlaceCard}) => <PlaceRow place={item} then={then} onPress={openPlace} />,
        [then, openPlace],
    );

    return (
        <>
            {areas.map(area => (
                <MenuRow
                    key={area.id}
                    icon="map-marker-radius-outline"
                    title={`Go to ${area.name}`}
                    onPress={() => onArea(area)}
                />
            ))}
            <FlashList
                // Each search starts at the top, with its rows in reading order and not in the order of their reuse.
                key={places.length > 0 ? JSON.stringify(search) : undefined}
                data={places}
                renderItem={renderRow}
                keyExtractor={idOf}
                getItemType={placeRowType}
                renderScrollComponent={PanelScrollView}
                maintainVisibleContentPosition={FOLLOW_TOP}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                ListHeaderComponent={<ResultsNotes results={showsLast ? undefined : results} onLocate={onLocate} />}
                ListEmptyComponent={
                    <SectionState
                        query={{data: results, error, refetch}}
                        skeleton={<SkeletonRows leading="thumbnail" />}>
                        {() => areas.length === 0 && <NoResults explore={explore} onAddPlace={onAddPlace} />}
                    </SectionState>
                }
                ListFooterComponent={results && <ResultsFooter results={results} />}
            />
        </>
    );
}
