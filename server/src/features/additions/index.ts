import type {Feature} from '../../platform/feature';
import {placeData} from './placeData';
import {handlers} from './routes';

export {FLAGGED_PLACE, type PlaceToReview} from './reviewQueries';
export {
    approveAddition,
    getPendingPlace,
    listDuplicates,
    listPendingPlaces,
    rejectAddition,
    settleDuplicate,
} from './reviewService';

export const additions: Feature = {
    handlers,
    placeData,
};
