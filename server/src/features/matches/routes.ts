import type {Handlers} from '../../platform/http/endpoints';
import {matchPlaces} from './matchService';

export const handlers: Partial<Handlers> = {matchPlaces};
