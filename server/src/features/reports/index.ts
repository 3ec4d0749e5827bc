import type {Feature} from '../../feature';
import {personalData} from './personalData';
import {sendReport} from './sending';

export const reports: Feature = {handlers: {sendReport}, personalData};
