import type {Feature} from '../../feature';

export const additions: Feature = {};
