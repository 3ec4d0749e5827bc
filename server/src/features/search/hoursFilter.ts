import {dayOf, MINUTES_PER_DAY, MINUTES_PER_WEEK, placeDay} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {codesOfDay, multirange} from '../places';

/** A place that has closed for good keeps its row, for the lists and plans that hold it. No search may find it. */
export const IN_BUSINESS = 'not closed_for_good';
export const HOURS_UNKNOWN = '(isempty(open_minutes) and dated_hours is null)';

// Until this time, "tonight" is the night that is running.
const NIGHT_ENDS = 5 * 60;
// From a Sunday before any instant that the contract accepts, to 1970.
const MINUTES_SINCE_SUNDAY = -dayOf(1899, 12, 24) * MINUTES_PER_DAY;

/** An array by day, of each day on which something that is open on this UTC day, or the night after, may have opened. */
const codesRound = new LRUCache<number, string>({
    max: 1_000,
    memoMethod(utcDay) {
        const days = range(utcDay - 2, utcDay + 3);
        const codes = days.map(day => `"${multirange(codesOfDay(day).map(code => [code, code + 1]))}"`);
        return `[${days[0]}:${days.at(-1)}]={${codes}}`;
    },
});

const localMinute = (name: string) =>
    `floor(date_part('epoch', :${name}::timestamptz at time zone time_zone) / 60)::int`;
const ofWeek = (minute: string) => `((${minute} + ${MINUTES_SINCE_SUNDAY}) % ${MINUTES_PER_WEEK})`;

// The week's minutes settle most rows, so dates are looked at only where they could still close the place.
function isOpen(name: string, minute = localMinute(name)): string {
    return `(open_minutes @> ${ofWeek(minute)}
        and (dated_hours is null or is_open_by_date(dated_hours, holiday_country, ${minute}, :${name}Days)))`;
}

function filterAt(name: string, sql: string) {
    return (at: Date) => ({
        sql,
        values: {[name]: at.toISOString(), [`${name}Days`]: codesRound.memo(placeDay('UTC', at))},
    });
}

const NEXT_MIDNIGHT = `((${localMinute('tonight')} - ${NIGHT_ENDS}) / ${MINUTES_PER_DAY} + 1) * ${MINUTES_PER_DAY}`;

export const openAtFilter = filterAt('openAt', isOpen('openAt'));

const openLaterFilter = filterAt('openLater', isOpen('openLater'));

/** Open at both moments, though perhaps not all the while. */
export function openAtBothFilter(first: Date, last: Date) {
    const [early, late] = [openAtFilter(first), openLaterFilter(last)];
    return {sql: `(${early.sql} and ${late.sql})`, values: {...early.values, ...late.values}};
}

/** Open once midnight has struck tonight. In the small hours, that is open now. */
export const openLateFilter = filterAt(
    'tonight',
    isOpen('tonight', `greatest(${localMinute('tonight')}, ${NEXT_MIDNIGHT})`),
);

export const happyHourFilter = filterAt(
    'happyAt',
    `(happy_minutes is not null and happy_minutes @> ${ofWeek(localMinute('happyAt'))}
        and (${HOURS_UNKNOWN} or ${isOpen('happyAt')}))`,
);
