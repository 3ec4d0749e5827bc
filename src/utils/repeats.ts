import {isEqual} from 'es-toolkit';

/** Gives a test that is true of a value equal to the last one let through, within the window. */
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
