import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {getRatingSummary, listRatings} from './readingService';
import {ratingReports} from './reportTarget';
import {ratePlace, removeRating} from './ratingService';

export const ratings: Feature = {
    handlers: {rateRestaurant: ratePlace, removeRating, getRatingSummary, listRatings},
    personalData,
    reportTargets: {rating: ratingReports},
};
