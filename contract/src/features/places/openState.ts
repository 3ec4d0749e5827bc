import {DateTime} from 'luxon';
import {array, boolean, object, string, type InferType} from 'yup';
import {formatMinuteOfDay} from '../../clockWording';
import {choice, instant} from '../../fields';
import {MINUTES_PER_DAY, MINUTES_PER_WEEK, MORNING_HOUR, type WeekSpan} from './hours';
import {hoursOn} from './hoursRules';
import {WEEKDAY_NAMES} from './hoursWording';
import {dateOfDay, weekdayOfDay} from './namedDays';
import {dayOfMinute, isoText, localMinuteAt, minuteOf, minuteOfWeek} from './placeClock';
import {isOpenAtLocal, isOpenIn, nextChange, sittingsRound, type Schedule} from './schedule';

export type {Schedule};

const CHANGES_SENT = 2;
// A place with no closing time is surely open for its first hours, and may be until the next morning.
const OPEN_END = {sureMinutes: 4 * 60, latestMinute: 28 * 60};

export const CLOSURES = ['temporary', 'permanent'] as const;
export type Closure = (typeof CLOSURES)[number];

export const openStateSchema = object({
    isOpen: boolean().required(),
    /** The next times at which the place opens or closes. Empty if it never closes. */
    changes: array(
        object({
            at: instant().required(),
            /** At the place: "Fri", or "May 1" when that is over a week off. */
            day: string().required(),
            /** "2 AM", or "late" where the place names no closing time and `at` is a guess. */
            time: string().required(),
            /** The opening time. Set only when the closing time is a guess. */
            openFrom: string(),
        }),
    ).required(),
    /** Why `isOpen` may be wrong for now. */
    doubt: object({reason: choice(['holiday', 'varies', 'openEnd']).required(), until: instant().required()})
        .optional()
        .default(undefined),
});
export type OpenState = InferType<typeof openStateSchema>;

const timeOf = (local: number) => formatMinuteOfDay(minuteOfWeek(local) % MINUTES_PER_DAY);

function describeChange(schedule: Schedule, minute: number, now: number): OpenState['changes'][number] {
    const local = localMinuteAt(schedule.timeZone, minute);
    const closes = !isOpenIn(schedule, minute);
    // "Until Friday midnight" is the end of Friday.
    const day = dayOfMinute(closes ? local - 1 : local);
    const change = {
        at: isoText(minute),
        day:
            local - localMinuteAt(schedule.timeZone, now) > MINUTES_PER_WEEK
                ? DateTime.fromISO(dateOfDay(day), {locale: 'en-US'}).toFormat('MMM d')
                : WEEKDAY_NAMES[weekdayOfDay(day)]!.slice(0, 3),
        time: timeOf(local),
    };
    const guessed = closes && sittingsRound(schedule, local).find(({end, openEnded}) => openEnded && end === local);
    return guessed ? {...change, time: 'late', openFrom: timeOf(guessed.start)} : change;
}

function doubtAt(schedule: Schedule, minute: number): OpenState['doubt'] {
    const {timeZone, dated} = schedule;
    const local = localMinuteAt(timeZone, minute);
    const reason = dated && hoursOn(dated, dayOfMinute(local)).doubt;
    if (reason) {
        return {reason, until: isoText(endOfDay(timeZone, minute))};
    }
    const latest = sittingsRound(schedule, local)
        .filter(({start}) => start <= local)
        .pop();
    if (!latest?.openEnded || local < latest.start + OPEN_END.sureMinutes) {
        return undefined;
    }
    const minutesLeft = dayOfMinute(latest.start) * MINUTES_PER_DAY + OPEN_END.latestMinute - local;
    return minutesLeft > 0 ? {reason: 'openEnd', until: isoText(minute + minutesLeft)} : undefined;
}

/** Null when the hours are unknown, or no opening is in sight. */
export function openStateAt(schedule: Schedule, at: Date): OpenState | null {
    const now = minuteOf(at);
    const state: OpenState = {isOpen: isOpenIn(schedule, now), changes: []};
    let minute = now;
    while (state.changes.length < CHANGES_SENT && (minute = nextChange(schedule, minute)) < Infinity) {
        state.changes.push(describeChange(schedule, minute, now));
    }
    if (!state.isOpen && state.changes.length === 0) {
        return null;
    }
    const doubt = schedule.dated && doubtAt(schedule, now);
    return doubt ? {...state, doubt} : state;
}

/** Distinguishes a closure from unknown hours, for a place that has no open state. */
export function closureAt({timeZone, dated, closedForGood}: Schedule, at: Date): Closure | undefined {
    if (closedForGood) {
        return 'permanent';
    }
    return dated && hoursOn(dated, placeDay(timeZone, at)).shut ? 'temporary' : undefined;
}

export const isOpenAt = (schedule: Schedule, at: Date) => isOpenIn(schedule, minuteOf(at));

/** Open at midnight tonight. In the small hours, that means open now. */
export function isOpenLate(schedule: Schedule, at: Date): boolean {
    const local = localMinuteAt(schedule.timeZone, minuteOf(at));
    const midnight = (dayOfMinute(local - MORNING_HOUR * 60) + 1) * MINUTES_PER_DAY;
    return isOpenAtLocal(schedule, Math.max(local, midnight));
}

/** Whether the place is open at `from` and stays so for that many minutes. False when the hours are unknown. */
export function isOpenFor(schedule: Schedule, from: Date, minutes: number): boolean {
    const start = minuteOf(from);
    return isOpenIn(schedule, start) && nextChange(schedule, start) >= start + minutes;
}

/** Hours that ran out, such as those of one past summer, are unknown too. */
export function areHoursUnknown(schedule: Schedule, at: Date): boolean {
    const minute = minuteOf(at);
    return !closureAt(schedule, at) && !isOpenIn(schedule, minute) && nextChange(schedule, minute) === Infinity;
}

/** Like `isOpenFor`, but returns `unknown` when the hours are missing or uncertain. */
export function hoursDuring(schedule: Schedule, from: Date, minutes: number): 'open' | 'closed' | 'unknown' {
    const [first, last] = [minuteOf(from), minuteOf(from) + minutes - 1];
    const inDoubt = doubtAt(schedule, first) || (isOpenIn(schedule, first) && doubtAt(schedule, last));
    if (inDoubt || areHoursUnknown(schedule, from)) {
        return 'unknown';
    }
    return isOpenFor(schedule, from, minutes) ? 'open' : 'closed';
}

/** The day at the place, counted from 1 January 1970. */
export function placeDay(timeZone: string, at: Date): number {
    return dayOfMinute(localMinuteAt(timeZone, minuteOf(at)));
}

function endOfDay(timeZone: string, minute: number): number {
    const weekday = weekdayOfDay(dayOfMinute(localMinuteAt(timeZone, minute)));
    const wholeDay: WeekSpan = [weekday * MINUTES_PER_DAY, (weekday + 1) * MINUTES_PER_DAY];
    return nextChange({timeZone, spans: [wholeDay]}, minute);
}

/** The weekday at the place, and the moment at which it ends. */
export function placeToday(timeZone: string, at: Date): {weekday: number; endsAt: string} {
    return {weekday: weekdayOfDay(placeDay(timeZone, at)), endsAt: isoText(endOfDay(timeZone, minuteOf(at)))};
}
