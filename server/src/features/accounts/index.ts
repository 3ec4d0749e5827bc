import type {Feature} from '../../feature';

export const accounts: Feature = {};
