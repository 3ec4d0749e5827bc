import {formatMinuteOfDay} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {CalendarEntry} from '../definitions/Calendar';

// Days and times here are in the phone's zone, as its calendar shows them.

export function cancelledLine(entries: CalendarEntry[]): string {
    const days = entries.map(({startsAt}) => DateTime.fromISO(startsAt).toFormat('LLL d'));
    return `Cancelled for ${days.length === 1 ? days[0] : `${days.length} dates`}`;
}

export function changedLine(before: CalendarEntry, after: CalendarEntry): string {
    const start = DateTime.fromISO(after.startsAt);
    if (before.startsAt !== after.startsAt) {
        return `Moved to ${start.toFormat('ccc, LLL d')}, ${formatMinuteOfDay(start.hour * 60 + start.minute)}`;
    }
    if (before.location !== after.location) {
        return after.location ? 'New place' : 'No place yet';
    }
    return 'New details';
}
