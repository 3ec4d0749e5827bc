import {replica} from '../../platform/database/replica';
import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const search: Feature = {
    handlers,
    start: replica,
};
