import type {Feature} from '../../feature';

export const legal: Feature = {};
