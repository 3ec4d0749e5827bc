import {MS_PER_MINUTE} from '@sevenish/contract';
import {useMemo, useSyncExternalStore} from 'react';

function watchMinutes(listener: () => void) {
    const schedule = () => setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    let timer = schedule();
    function tick() {
        timer = schedule();
        listener();
    }
    return () => clearTimeout(timer);
}

const presentMinute = () => Math.floor(Date.now() / MS_PER_MINUTE);

/** The start of the present minute. The component renders again when the next one begins. */
export function useMinute(): Date {
    const minute = useSyncExternalStore(watchMinutes, presentMinute);
    return useMemo(() => new Date(minute * MS_PER_MINUTE), [minute]);
}
