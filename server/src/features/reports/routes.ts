import type {Handlers} from '../../platform/http/endpoints';
import {sendReport} from './reportService';

export const handlers: Partial<Handlers> = {sendReport};
