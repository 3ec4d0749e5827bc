import type {Clock} from '../../server/src/context';

export interface SettableClock extends Clock {
    /** Jumps to that instant and keeps running from there. */
    set(instant: string | Date): void;
}

export function createSettableClock(): SettableClock {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        set(instant) {
            offsetMs = new Date(instant).getTime() - Date.now();
        },
    };
}
