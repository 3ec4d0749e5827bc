import type {Feature} from '../../feature';

export const claims: Feature = {};
