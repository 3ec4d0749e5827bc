import type {Feature} from '../../feature';

export const happening: Feature = {};
