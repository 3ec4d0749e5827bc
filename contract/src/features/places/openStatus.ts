import {timeOnReadersClock} from '../../clockWording';
import type {Closure, OpenState} from './openState';
import type {PlaceCard} from './place';
import {MS_PER_MINUTE} from './placeClock';

const CLOSING_SOON_MINUTES = 45;
// Beyond this, a bare "5 PM" could be taken for the wrong day.
const NAME_THE_DAY_MINUTES = 18 * 60;

export const CLOSURE_LABELS: Record<Closure, string> = {temporary: 'Temporarily closed', permanent: 'Closed for good'};
export const DOUBT_LABELS = {holiday: 'Holiday hours may differ', varies: 'Hours may differ'} as const;

export interface OpenStatus {
    /** `outdated` is a cached state whose last known change has passed. */
    kind: 'open' | 'closed' | 'unknown' | 'outdated';
    /** The chip's words. */
    label: string;
    /** Follows the label: "until 2 AM", "from 5 PM", "opens at 5 PM", "opens Tue at 5 PM", "opens May 1 at noon". */
    detail?: string;
    /** The label is a caution, and neither a plain yes nor a plain no. */
    warns?: boolean;
}

function describeSureState(state: OpenState, at: Date, soonMinutes: number): OpenStatus {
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
    const time = timeOnReadersClock(next.time);
    const isOpen = changesPassed % 2 === 0 ? state.isOpen : !state.isOpen;
    if (!isOpen) {
        return {kind: 'closed', label: 'Closed', detail: `opens ${day}at ${time}`};
    }
    if (next.openFrom) {
        return {kind: 'open', label: 'Open', detail: `from ${timeOnReadersClock(next.openFrom)}`};
    }
    return minutesLeft <= soonMinutes
        ? {kind: 'open', label: 'Closes soon', detail: time, warns: true}
        : {kind: 'open', label: 'Open', detail: `until ${day}${time}`};
}

/** Words for an open state at the moment `at`, however long ago it was fetched. It needs no time zone. */
export function describeOpenState(state: OpenState | null, at: Date, soonMinutes = CLOSING_SOON_MINUTES): OpenStatus {
    if (!state) {
        return {kind: 'unknown', label: 'Hours unknown'};
    }
    const reason = state.doubt && at.getTime() < Date.parse(state.doubt.until) ? state.doubt.reason : undefined;
    const status = describeSureState(state, at, reason ? 0 : soonMinutes);
    if (!reason || status.kind === 'outdated') {
        return status;
    }
    if (reason === 'openEnd') {
        return status.kind === 'open' ? status : {kind: 'unknown', label: 'May still be open'};
    }
    return {kind: status.kind, label: DOUBT_LABELS[reason], warns: true};
}

/** With `then`, describes the time that the search asked about, if the card has a state for it. */
export function openStatusOf(
    {openState, openStateThen, closure}: Pick<PlaceCard, 'openState' | 'openStateThen' | 'closure'>,
    now: Date,
    then = false,
): OpenStatus {
    const later = then && openStateThen && describeOpenState(openStateThen, now, 0);
    if (later && later.kind === 'open') {
        return later.warns ? later : {...later, label: 'Open then'};
    }
    return closure ? {kind: 'closed', label: CLOSURE_LABELS[closure]} : describeOpenState(openState, now);
}
