import type {Handlers} from '../../platform/http/endpoints';
import {listMyRatings} from './myRatingsService';
import {ratePlace, removeRating} from './ratingService';
import {getRatingSummary, listRatings} from './readingService';

export const handlers: Partial<Handlers> = {
    rateRestaurant: ratePlace,
    removeRating,
    listMyRatings,
    getRatingSummary,
    listRatings,
};
