import {DateTime} from 'luxon';

/** By default in a form that `readDate` takes back. */
export function formatDate(date: string, format = 'LLL d, yyyy'): string {
    return DateTime.fromISO(date, {zone: 'utc', locale: 'en-US'}).toFormat(format);
}
