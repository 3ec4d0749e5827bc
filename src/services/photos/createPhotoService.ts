import type {Core} from '../createCore';

export function createPhotoService({platform}: Core) {
    return {tools: platform.photos};
}
