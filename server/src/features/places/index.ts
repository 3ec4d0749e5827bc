import type {Feature} from '../../platform/feature';
import {getPlace} from './placeService';
import {personalData} from './personalData';
import {placeReportTarget} from './reportTarget';

export const places: Feature = {
    handlers: {getRestaurant: getPlace},
    personalData,
    reportTargets: {place: placeReportTarget},
};
