import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const matches: Feature = {handlers};
