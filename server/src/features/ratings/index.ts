import type {Feature} from '../../feature';
import {personalData} from './personalData';
import {getRatingSummary, listRatings} from './reading';
import {ratingReports} from './reportTarget';
import {rateRestaurant, removeRating} from './writing';

export const ratings: Feature = {
    handlers: {rateRestaurant, removeRating, getRatingSummary, listRatings},
    personalData,
    reportTargets: {rating: ratingReports},
};
