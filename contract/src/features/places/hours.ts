import {array, object, type InferType} from 'yup';
import {clockTime, wholeNumber} from '../../fields';

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const MS_PER_DAY = 86_400_000;
/** The hours before this one belong to the previous night. */
export const MORNING_HOUR = 5;
export const MAX_HOURS_ROWS = 42;

/** Weekday 0 is Sunday. Closing before opening means after midnight, and closing at opening means 24 hours. */
export const hoursRowSchema = object({
    weekday: wholeNumber('The weekday', 0, 6).required('Choose a day.'),
    opens: clockTime().required('Enter an opening time.'),
    closes: clockTime().required('Enter a closing time.'),
});
export type HoursRow = InferType<typeof hoursRowSchema>;

/** A day may have several rows. No rows at all means that the hours are unknown. */
export function weeklyHours() {
    return array(hoursRowSchema.required()).max(MAX_HOURS_ROWS, 'A week can have at most ${max} sets of hours.');
}

/** Minutes since Sunday 00:00 on the place's clock. `end` is the first closed minute. */
export type WeekSpan = [start: number, end: number];

export function minuteOfDay(time: string): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** One span, and a second for hours that run past the end of the week. */
export function spansOfRow({weekday, opens, closes}: HoursRow): WeekSpan[] {
    const start = weekday * MINUTES_PER_DAY + minuteOfDay(opens);
    const length = (minuteOfDay(closes) - minuteOfDay(opens) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const end = start + (length || MINUTES_PER_DAY);
    const intoNextWeek: WeekSpan[] = end > MINUTES_PER_WEEK ? [[0, end - MINUTES_PER_WEEK]] : [];
    return [[start, Math.min(end, MINUTES_PER_WEEK)], ...intoNextWeek];
}

/** The open minutes of a week, in order, with spans that touch or overlap joined. */
export function weekSpans(hours: readonly HoursRow[]): WeekSpan[] {
    const joined: WeekSpan[] = [];
    for (const [start, end] of hours.flatMap(spansOfRow).sort((a, b) => a[0] - b[0])) {
        const last = joined[joined.length - 1];
        if (last && start <= last[1]) {
            last[1] = Math.max(last[1], end);
        } else {
            joined.push([start, end]);
        }
    }
    return joined;
}
