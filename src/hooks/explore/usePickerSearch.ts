import {boxCenter, boxContains, snapBoxOutward, type Box, type PlaceCard} from '@sevenish/contract';
import type {Nearness} from '../lists/useListPlaces';
import {usePosition} from '../location/useDistance';
import {useRankedPlaces} from '../places/usePlaceSearch';
import {useSearch} from './useSearch';
import {useStillOpen} from './useStillOpen';

interface Choice {
    excludedIds: readonly string[];
    openAtLocal?: string;
    near?: Box;
}

/** What the place picker offers: a search, and where its lists are ordered from. Being featured is no help here. */
export function usePickerSearch({excludedIds, openAtLocal, near}: Choice) {
    const search = useSearch({
        scope: near && {kind: 'view', box: near},
        filters: openAtLocal ? {openAtLocal, unknown: ['hours']} : {},
    });
    const offered = (places: PlaceCard[]) =>
        places
            .filter(({id}) => !excludedIds.includes(id))
            .map(place => (place.featured ? {...place, featured: false} : place));
    const found = useStillOpen(search.data);
    const results = found && {...found, places: offered(found.places)};

    // For a meal in another town, the side that faces the person is no nearer than the middle.
    const position = usePosition();
    const from = position && (!near || boxContains(near, position)) ? position : undefined;
    const box = search.scope && snapBoxOutward(search.scope.box);
    const nearness: Nearness | undefined = box && {box, from: from ?? boxCenter(box)};
    return {search: {...search, results, places: useRankedPlaces(results, from)}, nearness, offered};
}
