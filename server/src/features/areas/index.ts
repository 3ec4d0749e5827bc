import type {Feature} from '../../feature';

export const areas: Feature = {};
