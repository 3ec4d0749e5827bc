import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {sendReport} from './reportService';

export const reports: Feature = {handlers: {sendReport}, personalData};
