import {calendarDate, id, MINUTES_PER_DAY, wholeNumber} from '@sevenish/contract';
import {object} from 'yup';

/** A place in the order of the feed's rows, for cursors. */
export const positionSchema = object({
    date: calendarDate().required(),
    rank: wholeNumber('rank', 0, MINUTES_PER_DAY + 1).required(),
    id: id().required(),
});

export const ENTRY_ORDER = 'entry.date, entry.rank, entry.id';

export function afterPosition(date = ':date'): string {
    return `(${ENTRY_ORDER}) > (${date}, :rank, :id)`;
}

export const START_OF_DAY = {rank: -1, id: '00000000-0000-0000-0000-000000000000'};
