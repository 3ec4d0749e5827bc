import {IANAZone} from 'luxon';
import {MINUTES_PER_DAY, MINUTES_PER_WEEK} from './hours';

// Instants here are whole minutes since the Unix epoch, which fell on a Thursday.
const EPOCH_MINUTE_OF_WEEK = 4 * MINUTES_PER_DAY;
const MAX_REMEMBERED_DAYS = 10_000;

export const MS_PER_MINUTE = 60_000;

const offsetsAtDayStart = new Map<string, number>();

function lookUpOffset(timeZone: string, minute: number): number {
    return Math.round(IANAZone.create(timeZone).offset(minute * MS_PER_MINUTE));
}

// A look-up goes through Intl, which costs more than all the rest of a search result.
function offsetAtDayStart(timeZone: string, day: number): number {
    const key = `${day}${timeZone}`;
    let offset = offsetsAtDayStart.get(key);
    if (offset === undefined) {
        if (offsetsAtDayStart.size >= MAX_REMEMBERED_DAYS) {
            offsetsAtDayStart.clear();
        }
        offset = lookUpOffset(timeZone, day * MINUTES_PER_DAY);
        offsetsAtDayStart.set(key, offset);
    }
    return offset;
}

function offsetAt(timeZone: string, minute: number): number {
    const day = Math.floor(minute / MINUTES_PER_DAY);
    const offset = offsetAtDayStart(timeZone, day);
    return offset === offsetAtDayStart(timeZone, day + 1) ? offset : lookUpOffset(timeZone, minute);
}

/** What the venue's clock shows, in minutes since Sunday 00:00. */
export function minuteOfWeekAt(timeZone: string, minute: number): number {
    const local = minute + offsetAt(timeZone, minute) + EPOCH_MINUTE_OF_WEEK;
    return local - Math.floor(local / MINUTES_PER_WEEK) * MINUTES_PER_WEEK;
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
