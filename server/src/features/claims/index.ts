import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {handlers} from './routes';

export {removeOwner} from './ownerRemovalService';
export {decideClaim, listPendingClaims, type PendingClaim} from './reviewService';

export const claims: Feature = {
    handlers,
    personalData,
    placeData,
};
