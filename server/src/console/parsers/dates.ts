import {addDays} from '@sevenish/contract';
import {casual, type ParsedResult} from 'chrono-node/en';
import {DateTime} from 'luxon';
import {formatDate} from '../../platform/time/formatDate';
import {unreadable} from './values';

const MAX_DATE_LENGTH = 60;
const MONTHS = 12;
const RECENT_DAYS = 31;

function namesOneDay({start, end}: ParsedResult): boolean {
    return !end && !start.isCertain('hour') && (start.isCertain('day') || start.isCertain('weekday'));
}

/**
 * A date with no year is the next such day, unless it has just passed this year: on January 7, "Jan 5" isn't a year
 * away, and "Dec 31" isn't last week.
 */
function findDay(wording: string, today: string): ParsedResult | undefined {
    const firstFrom = (day: string) => casual.parse(wording, new Date(`${day}T11:00`), {forwardDate: true})[0];
    const found = firstFrom(today);
    const lacksYear = found?.start.isCertain('month') && !found.start.isCertain('year');
    const daysBack = Math.min(RECENT_DAYS, DateTime.fromISO(today).ordinal - 1);
    return lacksYear ? firstFrom(addDays(today, -daysBack)) : found;
}

/** A day such as "Friday", "Jan 15", "15.1.2027" or "2027-01-15", as YYYY-MM-DD. */
export function readDate(typed: string, today: string): string {
    const text = typed.slice(0, MAX_DATE_LENGTH).normalize('NFKC').replace(/\s+/g, ' ').replace(/\.$/, '').trim();
    const numbers = /^(\d{1,2})[-./](\d{1,2})(?:[-./]\d{2,4})?$/.exec(text);
    const [first, second] = [Number(numbers?.[1]), Number(numbers?.[2])];
    if (first <= MONTHS && second <= MONTHS && first !== second) {
        throw unreadable(`In “${text}”, either number could be the month. Write the month’s name, as in Mar 4.`);
    }
    const wording = numbers ? text.replace(/\D/g, '/') : text;
    const found = findDay(wording, today);
    if (found?.text !== wording || !namesOneDay(found)) {
        throw unreadable('Enter a day such as Friday, Jan 15 or 2027-01-15.');
    }
    const date = DateTime.fromJSDate(found.start.date());
    if (found.start.isCertain('weekday') && found.start.get('weekday') !== date.weekday % 7) {
        throw unreadable(`${formatDate(date.toISODate()!)} is a ${formatDate(date.toISODate()!, 'cccc')}.`);
    }
    return date.toISODate()!;
}
