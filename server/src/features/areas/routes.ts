import type {Handlers} from '../../platform/http/endpoints';
import {listAreas} from './areaQueries';

export const handlers: Partial<Handlers> = {listAreas: ({db}, _actor, input) => listAreas(db, input)};
