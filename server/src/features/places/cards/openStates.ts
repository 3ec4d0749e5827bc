import {closureAt, happyHourAt, MS_PER_MINUTE, openStateAt, type PlaceCard, type Schedule} from '@sevenish/contract';
import {LRUCache} from 'lru-cache';
import {readSchedule} from '../hours/schedules';

const MAX_REMEMBERED_STATES = 50_000;

type TimedFields = Pick<PlaceCard, 'openState' | 'closure' | 'happyHour'>;

interface RememberedState<Value> {
    value: Value;
    json: string;
    from: number;
    until: number;
}

/** The part of a card that changes with the time. */
export function timedFields(schedule: Schedule, at: Date): TimedFields {
    const openState = openStateAt(schedule, at);
    const closure = openState ? undefined : closureAt(schedule, at);
    const happyHour = happyHourAt(schedule, at);
    return {openState, ...(closure && {closure}), ...(happyHour && {happyHour})};
}

/** A plain week's state holds until its next change. Any other is worked out afresh each minute. */
function holdsUntil({dated, happySpans}: Schedule, {openState}: TimedFields, from: number): number {
    if (dated || happySpans) {
        return (Math.floor(from / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
    }
    return openState?.changes[0] ? Date.parse(openState.changes[0].at) : Infinity;
}

/** The key is the schedule itself, so no edit leaves a state stale. */
function remember<Value>(pick: (fields: TimedFields) => Value): (schedule: string, at: Date) => RememberedState<Value> {
    const states = new LRUCache<string, RememberedState<Value>>({max: MAX_REMEMBERED_STATES});
    return (text, at) => {
        const from = at.getTime();
        const known = states.get(text);
        if (known && known.from <= from && from < known.until) {
            return known;
        }
        const schedule = readSchedule(text);
        const fields = timedFields(schedule, at);
        const value = pick(fields);
        const remembered = {value, json: JSON.stringify(value), from, until: holdsUntil(schedule, fields, from)};
        states.set(text, remembered);
        return remembered;
    };
}

export const fieldsNow = remember(fields => fields);
export const stateThen = remember(fields => fields.openState);
