import type {Feature} from '../../feature';

export const ratings: Feature = {};
