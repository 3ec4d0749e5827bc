import {DateTime} from 'luxon';

/** `readDate` can parse the default format. */
export function formatDate(date: string, format = 'LLL d, yyyy'): string {
    return DateTime.fromISO(date, {zone: 'utc', locale: 'en-US'}).toFormat(format);
}
