import type {Core} from '../createCore';

export function createCalendarService({platform}: Core) {
    return {device: platform.calendar};
}
