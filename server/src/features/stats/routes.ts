import type {Handlers} from '../../platform/http/endpoints';
import {getMyStats} from './statsService';

export const handlers: Partial<Handlers> = {getMyStats};
