import {replica} from '../../platform/database/replica';
import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {KEYS} from './filters';
export {HOURS_UNKNOWN, IN_BUSINESS, openAtBothFilter, openAtFilter} from './hoursFilter';
export {scopeOf} from './nearestQueries';
export {ringsOf} from './rings';
export {searchPlaces} from './searchService';

export const search: Feature = {
    handlers,
    start: replica,
};
