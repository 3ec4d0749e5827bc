import {replica} from '../../platform/database/replica';
import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {HOURS_UNKNOWN, IN_BUSINESS, openAtFilter} from './hoursFilter';
export {searchPlaces} from './searchService';

export const search: Feature = {
    handlers,
    start: replica,
};
