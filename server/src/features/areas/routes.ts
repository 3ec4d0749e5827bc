import type {Handlers} from '../../platform/http/endpoints';
import {listAreasForgivingly} from './areaQueries';

export const handlers: Partial<Handlers> = {listAreas: ({db}, _actor, input) => listAreasForgivingly(db, input)};
