import type {Feature} from '../../feature';

export const saves: Feature = {};
