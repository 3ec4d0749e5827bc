import type {Feature} from '../../platform/feature';
import {retireSurvey} from './ownerService';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {handlers} from './routes';

export {getSurveyTotals, saveSurvey, type SurveyTotals} from './ownerService';

export const surveys: Feature = {
    handlers,
    hooks: {ownerRemoved: retireSurvey},
    personalData,
    placeData,
};
