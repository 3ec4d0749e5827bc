import type {Clock} from '../../server/src/platform/context';

export interface SettableClock extends Clock {
    /** Jumps to that instant and keeps running from there. */
    set(instant: string | Date): void;
}

/** No two readings are equal, so rows written one after another keep that order however fast the machine is. */
export function createSettableClock(): SettableClock {
    let offsetMs = 0;
    let lastMs = -Infinity;
    return {
        now() {
            lastMs = Math.max(lastMs + 1, Date.now() + offsetMs);
            return new Date(lastMs);
        },
        set(instant) {
            offsetMs = new Date(instant).getTime() - Date.now();
            lastMs = -Infinity;
        },
    };
}
