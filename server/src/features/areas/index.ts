import type {Feature} from '../../platform/feature';
import {listAreas} from './areaQueries';

export const areas: Feature = {handlers: {listAreas: ({db}, _actor, input) => listAreas(db, input)}};
