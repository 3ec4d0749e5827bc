import type {Handlers} from '../../platform/http/endpoints';
import {setPushToken} from './pushTokenService';

export const handlers: Partial<Handlers> = {setPushToken};
