import {useMemo, useSyncExternalStore} from 'react';

const MINUTE_MS = 60_000;

function watchMinutes(listener: () => void) {
    const schedule = () => setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    let timer = schedule();
    function tick() {
        timer = schedule();
        listener();
    }
    return () => clearTimeout(timer);
}

const presentMinute = () => Math.floor(Date.now() / MINUTE_MS);

/** The start of the present minute. The component renders again when the next one begins. */
export function useMinute(): Date {
    const minute = useSyncExternalStore(watchMinutes, presentMinute);
    return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
