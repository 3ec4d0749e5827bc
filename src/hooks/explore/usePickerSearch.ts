import {boxCenter, boxContains, metersBetween, type Box, type PlaceCard} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import {usePosition} from '../location/useDistance';
import {useRankedPlaces} from '../places/usePlaceSearch';
import {useSavedPlaces} from '../saves/useSaved';
import {useSearch, type Search} from './useSearch';
import {useStillOpen} from './useStillOpen';

interface Choice {
    excludedIds: readonly string[];
    openAtLocal?: string;
    near?: Box;
}

/** What the place picker offers: a search and the saved places, each nearest first. Being featured is no help here. */
export function usePickerSearch({excludedIds, openAtLocal, near}: Choice): {search: Search; saved: PlaceCard[]} {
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
    const origin = from ?? (search.scope && boxCenter(search.scope.box));
    return {
        search: {...search, results, places: useRankedPlaces(results, from)},
        saved: sortBy(offered(useSavedPlaces().data ?? []), [place => origin && metersBetween(origin, place)]),
    };
}
