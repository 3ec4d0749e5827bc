import type {Feature} from '../../feature';
import {getRestaurant} from './getRestaurant';
import {personalData} from './personalData';
import {placeReportTarget} from './reportTarget';

export const restaurants: Feature = {
    handlers: {getRestaurant},
    personalData,
    reportTargets: {place: placeReportTarget},
};
