import type {OpenState} from './openState';
import {MS_PER_MINUTE} from './placeClock';

const CLOSING_SOON_MINUTES = 45;
// Beyond this, a bare "5 PM" could be taken for the wrong day.
const NAME_THE_DAY_MINUTES = 18 * 60;

export interface OpenStatus {
    /** `outdated` is a cached state whose last known change has passed. */
    kind: 'open' | 'closed' | 'unknown' | 'outdated';
    /** The chip's word. */
    label: string;
    /** What stands beside the chip: "until 2 AM", "closes in 25 min", "opens at 5 PM", "opens Tue at 5 PM". */
    detail?: string;
}

/** Words for an open state at the moment `at`, however long ago it was fetched. It needs no time zone. */
export function describeOpenState(state: OpenState | null, at: Date): OpenStatus {
    if (!state) {
        return {kind: 'unknown', label: 'Hours unknown'};
    }
    if (state.changes.length === 0) {
        return {kind: 'open', label: 'Open', detail: '24 hours'};
    }
    const changesPassed = state.changes.filter(change => Date.parse(change.at) <= at.getTime()).length;
    const next = state.changes[changesPassed];
    if (!next) {
        return {kind: 'outdated', label: 'Check hours'};
    }
    const minutesLeft = Math.ceil((Date.parse(next.at) - at.getTime()) / MS_PER_MINUTE);
    const day = minutesLeft > NAME_THE_DAY_MINUTES ? `${next.day} ` : '';
    const isOpen = changesPassed % 2 === 0 ? state.isOpen : !state.isOpen;
    if (!isOpen) {
        return {kind: 'closed', label: 'Closed', detail: `opens ${day}at ${next.time}`};
    }
    const detail = minutesLeft <= CLOSING_SOON_MINUTES ? `closes in ${minutesLeft} min` : `until ${day}${next.time}`;
    return {kind: 'open', label: 'Open', detail};
}
