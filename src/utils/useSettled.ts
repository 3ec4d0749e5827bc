import {useEffect, useState} from 'react';

export const TYPING_PAUSE_MS = 300;

/** Follows `value`, but only once it has stood still for that long. */
export function useSettled<T>(value: T, milliseconds = TYPING_PAUSE_MS): T {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = value === settled ? undefined : setTimeout(() => setSettled(value), milliseconds);
        return () => clearTimeout(timer);
    }, [value, settled, milliseconds]);
    return settled;
}
