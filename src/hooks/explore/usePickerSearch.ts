import {boxCenter, boxContains, snapBoxOutward, type Box, type PlaceCard} from '@sevenish/contract';
import {useCallback, useMemo} from 'react';
import type {Nearness} from '../lists/useListPlaces';
import {usePosition} from '../location/useDistance';
import {useRankedPlaces} from '../places/usePlaceSearch';
import {useSearch} from './useSearch';
import {useStillOpen} from './useStillOpen';

interface Choice {
    excludedIds?: readonly string[];
    openAtLocal?: string;
    near?: Box;
}

/** The place picker's search, and the point that its lists are ordered from. Featured places get no boost. */
export function usePickerSearch({excludedIds, openAtLocal, near}: Choice) {
    const search = useSearch({
        scope: near && {kind: 'view', box: near},
        filters: openAtLocal ? {openAtLocal, unknown: ['hours']} : {},
    });
    const offered = useCallback(
        (places: PlaceCard[]) =>
            places
                .filter(({id}) => !excludedIds?.includes(id))
                .map(place => (place.featured ? {...place, featured: false} : place)),
        [excludedIds],
    );
    const found = useStillOpen(search.data);
    const results = useMemo(() => found && {...found, places: offered(found.places)}, [found, offered]);

    // For a meal in another town, order from the middle of that town.
    const position = usePosition();
    const from = position && (!near || boxContains(near, position)) ? position : undefined;
    const box = search.scope && snapBoxOutward(search.scope.box);
    const nearness: Nearness | undefined = box && {box, from: from ?? boxCenter(box)};
    return {search: {...search, results, places: useRankedPlaces(results, from)}, nearness, offered};
}
