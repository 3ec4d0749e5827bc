import type {Core} from '../createCore';

export function createChatService({platform}: Core) {
    return {openSocket: platform.openSocket};
}
