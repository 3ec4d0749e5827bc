import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {allAreas, findArea, listAreas, requireArea, unknownArea} from './areaQueries';
export {addArea, editArea, removeArea} from './areaService';
export {areaDetailsSchema, createArea, holdArea, updateArea} from './editQueries';
export {boxBetween, checkSignsNear, checkWithinReach} from './positionRules';

export const areas: Feature = {handlers};
