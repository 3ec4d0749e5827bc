import {addDays, daysBetween, FEED_LIMITS, nearDayLabel, type HappeningOverview} from '@sevenish/contract';
import {compact, range} from 'es-toolkit';
import {DateTime} from 'luxon';

/** The area's date. It moves on with the phone's clock, since an overview can be days old when offline. */
export function presentDate({date, endsAt}: HappeningOverview['today'], now: Date): string {
    const daysOver = DateTime.fromJSDate(now).diff(DateTime.fromISO(endsAt)).as('days');
    return daysOver < 0 ? date : addDays(date, Math.floor(daysOver) + 1);
}

export function comingDays(today: string): string[] {
    return range(FEED_LIMITS.days).map(days => addDays(today, days));
}

/** Dates are local to the place, so the phone's time zone is ignored. */
export function formatDate(date: string, format: string): string {
    return DateTime.fromISO(date, {zone: 'utc'}).toFormat(format);
}

/** "Today · Friday, January 15". */
export function dayHeading(date: string, today?: string): string {
    return compact([today && nearDayLabel(daysBetween(today, date)), formatDate(date, 'cccc, LLLL d')]).join(' · ');
}
