import type {Box} from '@sevenish/contract';
import type {Lookup} from '../src/features/search/lookups';
import {toIndexedPlace} from '../src/features/search/placeIndex/IndexedPlace';
import type {PlaceSource} from '../src/features/search/placeIndex/indexQueries';
import {PlaceIndex} from '../src/features/search/placeIndex/PlaceIndex';

export const WORLD: Box = [-180, -90, 180, 90];

const BLANK = {name: '', lat: 0, lng: 0, otherNames: [], cuisines: [], amenities: [], lacks: [], ratingAvg: 0};

export const indexedPlace = (place: Partial<PlaceSource>) => toIndexedPlace({...BLANK, ...place} as PlaceSource);

/** An index that no database stands behind. */
export function indexOf(places: Partial<PlaceSource>[]): PlaceIndex {
    const index = new PlaceIndex();
    places.forEach(place => index.put(indexedPlace(place)));
    return index;
}

export const lookedUp = (index: PlaceIndex, lookup: Lookup) => index.lookUp(WORLD, lookup);
