import type {Feature} from '../../feature';

export const friends: Feature = {};
