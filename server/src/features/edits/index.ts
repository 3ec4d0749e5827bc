import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {handlers} from './routes';

export {
    countOwnEdits,
    decideEdit,
    decideOwnEdit,
    listOwnEdits,
    listPendingEdits,
    type EditDecision,
    type EditToReview,
} from './reviewService';

export const edits: Feature = {handlers, personalData, placeData};
