import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export const suggestions: Feature = {handlers};
