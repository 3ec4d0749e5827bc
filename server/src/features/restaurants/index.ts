import type {Feature} from '../../feature';

export const restaurants: Feature = {};
