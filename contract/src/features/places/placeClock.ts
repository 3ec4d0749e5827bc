import {IANAZone} from 'luxon';
import {MINUTES_PER_DAY, MINUTES_PER_WEEK} from './hours';

// Instants here are whole minutes since the Unix epoch, which fell on a Thursday.
const EPOCH_MINUTE_OF_WEEK = 4 * MINUTES_PER_DAY;
const MAX_REMEMBERED_DAYS = 1_000;

export const MS_PER_MINUTE = 60_000;

export const minuteOf = (at: Date) => Math.floor(at.getTime() / MS_PER_MINUTE);
export const isoText = (minute: number) => new Date(minute * MS_PER_MINUTE).toISOString();

// A look-up goes through Intl, which costs more than all the rest of a search result. Null marks a day on which the
// zone's clocks change.
const offsetsByZoneAndDay = new Map<string, Map<number, number | null>>();

function lookUpOffset(timeZone: string, minute: number): number {
    return Math.round(IANAZone.create(timeZone).offset(minute * MS_PER_MINUTE));
}

function offsetAt(timeZone: string, minute: number): number {
    let offsets = offsetsByZoneAndDay.get(timeZone);
    if (!offsets || offsets.size > MAX_REMEMBERED_DAYS) {
        offsets = new Map();
        offsetsByZoneAndDay.set(timeZone, offsets);
    }
    const day = Math.floor(minute / MINUTES_PER_DAY);
    if (!offsets.has(day)) {
        const atStart = lookUpOffset(timeZone, day * MINUTES_PER_DAY);
        offsets.set(day, atStart === lookUpOffset(timeZone, (day + 1) * MINUTES_PER_DAY) ? atStart : null);
    }
    return offsets.get(day) ?? lookUpOffset(timeZone, minute);
}

/** What the place's clock and calendar show, in minutes since 1 January 1970. */
export function localMinuteAt(timeZone: string, minute: number): number {
    return minute + offsetAt(timeZone, minute);
}

export const dayOfMinute = (local: number) => Math.floor(local / MINUTES_PER_DAY);

/** A local minute, counted from Sunday 00:00. */
export function minuteOfWeek(local: number): number {
    const sinceSunday = local + EPOCH_MINUTE_OF_WEEK;
    return sinceSunday - Math.floor(sinceSunday / MINUTES_PER_WEEK) * MINUTES_PER_WEEK;
}

/** The minute after `from` at which the clocks are put forward or back, or `to` if that comes first. */
export function steadyUntil(timeZone: string, from: number, to: number): number {
    const offset = offsetAt(timeZone, from);
    let [before, after] = [from, to];
    while (after - before > 1 && offsetAt(timeZone, after) !== offset) {
        const middle = Math.floor((before + after) / 2);
        [before, after] = offsetAt(timeZone, middle) === offset ? [middle, after] : [before, middle];
    }
    return after;
}
