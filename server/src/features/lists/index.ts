import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {handlers} from './routes';

export {savedBy, savedPlaceIds} from './savedPlaceService';

export const lists: Feature = {
    handlers,
    personalData,
    placeData,
};
