import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {ratingReports} from './reportTarget';
import {handlers} from './routes';

export type {RatingRow} from './tables';

export const ratings: Feature = {
    handlers,
    personalData,
    reportTargets: {rating: ratingReports},
};
