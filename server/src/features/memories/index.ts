import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {handlers} from './routes';

export const memories: Feature = {handlers, personalData};
