import {replica} from '../../platform/database/replica';
import type {Feature} from '../../platform/feature';
import {loadIndex} from './placeIndex/indexService';
import {handlers} from './routes';

export {allOf, anyOf, atLeast, filterBy, IN_BUSINESS, NO_PLACE, not, passing, type Filter} from './filters';
export {openAtFilter, unknownHoursFilter} from './hoursFilters';
export {findNearest} from './nearest';
export {firstHits, hitAt} from './order';
export type {IndexedPlace} from './placeIndex/IndexedPlace';
export {announceManyChanges, currentIndex} from './placeIndex/indexService';
export type {PlaceIndex} from './placeIndex/PlaceIndex';
export {amenityTag, cuisineTag, kindTag, lackTag, priceTag} from './placeIndex/tags';
export {searchPlaces} from './searchService';
export {longPiece} from './text/namePieces';

export const search: Feature = {
    handlers,
    async start(context) {
        replica(context);
        await loadIndex(context);
    },
};
