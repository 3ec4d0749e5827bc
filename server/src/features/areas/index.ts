import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {allAreas, findArea, listAreas, requireArea, unknownArea} from './areaQueries';
export {addArea, editArea, removeArea} from './areaService';
export {boxRound, outline} from './boxRound';
export {areaDetailsSchema, createArea, holdArea, updateArea} from './editQueries';
export {findLocalities, type FittingLocality} from './localityQueries';
export {storeNeighbourhoods, TOWN_METERS, type Neighbourhood} from './neighbourhoodQueries';
export {boxBetween, checkSignsNear, checkWithinReach} from './positionRules';

export const areas: Feature = {handlers};
