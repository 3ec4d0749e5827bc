import type {Core} from '../createCore';

export function createLocationService({platform}: Core) {
    return {locator: platform.locator};
}
