import {isEqual} from 'es-toolkit';

/** Returns a function that says whether a value repeats the last accepted one within the time window. */
export function createRepeatFilter(windowMs: number): (value: unknown) => boolean {
    let last: {value: unknown; at: number} | undefined;
    return value => {
        const at = Date.now();
        if (last && Math.abs(at - last.at) < windowMs && isEqual(last.value, value)) {
            return true;
        }
        last = {value, at};
        return false;
    };
}
