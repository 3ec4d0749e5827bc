import {array, boolean, object, string, type InferType} from 'yup';
import {instant} from '../../fields';
import {MINUTES_PER_DAY, MINUTES_PER_WEEK, type WeekSpan} from './hours';
import {formatMinuteOfDay, WEEKDAY_NAMES} from './hoursWording';
import {minuteOfWeekAt, MS_PER_MINUTE, steadyUntil} from './placeClock';

const CHANGES_SENT = 2;

export const openStateSchema = object({
    isOpen: boolean().required(),
    /** The next moments at which that flips, with the place's day ("Fri") and time ("2 AM"). None if it never closes. */
    changes: array(object({at: instant().required(), day: string().required(), time: string().required()})).required(),
});
export type OpenState = InferType<typeof openStateSchema>;

/** When a place is open. The functions that take one work with time zones, so only the server calls them. */
export interface Schedule {
    timeZone: string;
    spans: readonly WeekSpan[];
}

const minuteOf = (at: Date) => Math.floor(at.getTime() / MS_PER_MINUTE);
const isoText = (minute: number) => new Date(minute * MS_PER_MINUTE).toISOString();

function isOpenIn({timeZone, spans}: Schedule, minute: number): boolean {
    const local = minuteOfWeekAt(timeZone, minute);
    return spans.some(([start, end]) => start <= local && local < end);
}

/** Infinity for a place that is always open, or never. */
function nextChange(schedule: Schedule, from: number): number {
    const {timeZone, spans} = schedule;
    const [first] = spans;
    if (!first || first[1] - first[0] === MINUTES_PER_WEEK) {
        return Infinity;
    }
    const wasOpen = isOpenIn(schedule, from);
    let minute = from;
    do {
        const local = minuteOfWeekAt(timeZone, minute);
        const edge = spans.find(([, end]) => end > local)?.[wasOpen ? 1 : 0] ?? first[0] + MINUTES_PER_WEEK;
        minute = steadyUntil(timeZone, minute, minute + edge - local);
    } while (isOpenIn(schedule, minute) === wasOpen);
    return minute;
}

function describeChange(schedule: Schedule, minute: number): OpenState['changes'][number] {
    const local = minuteOfWeekAt(schedule.timeZone, minute);
    // "Until Friday midnight" is the end of Friday.
    const endsTheDay = local % MINUTES_PER_DAY === 0 && !isOpenIn(schedule, minute);
    return {
        at: isoText(minute),
        day: WEEKDAY_NAMES[(Math.floor(local / MINUTES_PER_DAY) + (endsTheDay ? 6 : 0)) % 7]!.slice(0, 3),
        time: formatMinuteOfDay(local % MINUTES_PER_DAY),
    };
}

/** Null when the hours are unknown. */
export function openStateAt(schedule: Schedule, at: Date): OpenState | null {
    if (schedule.spans.length === 0) {
        return null;
    }
    const state: OpenState = {isOpen: isOpenIn(schedule, minuteOf(at)), changes: []};
    let minute = minuteOf(at);
    while (state.changes.length < CHANGES_SENT && (minute = nextChange(schedule, minute)) < Infinity) {
        state.changes.push(describeChange(schedule, minute));
    }
    return state;
}

/** Whether the place is open at `from` and stays so for that many minutes. False when the hours are unknown. */
export function isOpenFor(schedule: Schedule, from: Date, minutes: number): boolean {
    const start = minuteOf(from);
    return isOpenIn(schedule, start) && nextChange(schedule, start) >= start + minutes;
}

/** The weekday at the place, and the moment at which it ends. */
export function placeToday(timeZone: string, at: Date): {weekday: number; endsAt: string} {
    const weekday = Math.floor(minuteOfWeekAt(timeZone, minuteOf(at)) / MINUTES_PER_DAY);
    const wholeDay: WeekSpan = [weekday * MINUTES_PER_DAY, (weekday + 1) * MINUTES_PER_DAY];
    return {weekday, endsAt: isoText(nextChange({timeZone, spans: [wholeDay]}, minuteOf(at)))};
}
