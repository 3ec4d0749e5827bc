import {useEffect, useState} from 'react';

export const TYPING_PAUSE_MS = 300;

/** Follows `value`, but only once it has stayed the same for that long. */
export function useDebounced<T>(value: T, milliseconds = TYPING_PAUSE_MS): T {
    const [debounced, setDebounced] = useState(value);
    useEffect(() => {
        const timer = value === debounced ? undefined : setTimeout(() => setDebounced(value), milliseconds);
        return () => clearTimeout(timer);
    }, [value, debounced, milliseconds]);
    return debounced;
}
