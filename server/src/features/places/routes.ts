import type {Handlers} from '../../platform/http/endpoints';
import {getPlace} from './placeService';

export const handlers: Partial<Handlers> = {getRestaurant: getPlace};
