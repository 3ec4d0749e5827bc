import {IANAZone} from 'luxon';
import {MINUTES_PER_DAY, MINUTES_PER_WEEK} from './hours';

// Instants here are whole minutes since the Unix epoch, which fell on a Thursday.
const EPOCH_MINUTE_OF_WEEK = 4 * MINUTES_PER_DAY;
const MAX_REMEMBERED_DAYS = 1_000;

export const MS_PER_MINUTE = 60_000;

export const minuteOf = (at: Date) => Math.floor(at.getTime() / MS_PER_MINUTE);
export const isoText = (minute: number) => new Date(minute * MS_PER_MINUTE).toISOString();

type OffsetOf = (timeZone: string, minute: number) => number;

// Offsets are cached by day, because a look-up through Intl costs more than the rest of a search result.
const offsetsByZoneAndDay = new Map<string, Map<number, {before: number; changesAt: number; after: number}>>();

function lookUpOffset(timeZone: string, minute: number): number {
    return Math.round(IANAZone.create(timeZone).offset(minute * MS_PER_MINUTE));
}

function firstChange(offsetOf: OffsetOf, timeZone: string, from: number, to: number): number {
    const offset = offsetOf(timeZone, from);
    let [before, after] = [from, to];
    while (after - before > 1 && offsetOf(timeZone, after) !== offset) {
        const middle = Math.floor((before + after) / 2);
        [before, after] = offsetOf(timeZone, middle) === offset ? [middle, after] : [before, middle];
    }
    return after;
}

function offsetAt(timeZone: string, minute: number): number {
    let days = offsetsByZoneAndDay.get(timeZone);
    if (!days || days.size > MAX_REMEMBERED_DAYS) {
        days = new Map();
        offsetsByZoneAndDay.set(timeZone, days);
    }
    const day = Math.floor(minute / MINUTES_PER_DAY);
    let offsets = days.get(day);
    if (!offsets) {
        const start = day * MINUTES_PER_DAY;
        const changesAt = firstChange(lookUpOffset, timeZone, start, start + MINUTES_PER_DAY);
        offsets = {before: lookUpOffset(timeZone, start), changesAt, after: lookUpOffset(timeZone, changesAt)};
        days.set(day, offsets);
    }
    return minute < offsets.changesAt ? offsets.before : offsets.after;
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
    return firstChange(offsetAt, timeZone, from, to);
}
