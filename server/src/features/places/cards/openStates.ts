import {openStateAt, type PlaceCard, type Schedule} from '@sevenish/contract';
import {LRUCache} from 'lru-cache';

const MAX_REMEMBERED_STATES = 50_000;

interface RememberedState {
    state: PlaceCard['openState'];
    json: string;
    from: number;
    until: number;
}

export function writeSchedule({timeZone, spans}: Schedule): string {
    return JSON.stringify([timeZone, ...spans]);
}

export function readSchedule(text: string): Schedule {
    const [timeZone, ...spans] = JSON.parse(text) as [string, ...Schedule['spans']];
    return {timeZone, spans};
}

/** Keeps each open state until it changes. The key is the schedule itself, so no edit leaves one stale. */
function rememberOpenStates(): (schedule: string, at: Date) => RememberedState {
    const states = new LRUCache<string, RememberedState>({max: MAX_REMEMBERED_STATES});
    return (schedule, at) => {
        const from = at.getTime();
        const known = states.get(schedule);
        if (known && known.from <= from && from < known.until) {
            return known;
        }
        const state = openStateAt(readSchedule(schedule), at);
        const until = state?.changes[0] ? Date.parse(state.changes[0].at) : Infinity;
        const remembered = {state, json: JSON.stringify(state), from, until};
        states.set(schedule, remembered);
        return remembered;
    };
}

export const stateNow = rememberOpenStates();
export const stateThen = rememberOpenStates();
