import type {Feature} from '../../feature';

export const photos: Feature = {};
