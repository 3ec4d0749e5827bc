import type {Handlers} from '../../platform/http/endpoints';
import {claimPlace, getClaimStanding} from './claimService';

export const handlers: Partial<Handlers> = {claimRestaurant: claimPlace, getClaimStanding};
