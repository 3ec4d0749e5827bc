import type {Feature} from '../../feature';
import {listAreas} from './areas';

export const areas: Feature = {handlers: {listAreas: ({db}, _actor, input) => listAreas(db, input)}};
