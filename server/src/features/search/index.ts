import {replica} from '../../platform/database/replica';
import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {searchPlaces} from './searchService';

export const search: Feature = {
    handlers,
    start: replica,
};
