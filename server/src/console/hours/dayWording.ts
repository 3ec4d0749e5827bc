import {
    countOf,
    dayOf,
    EVERY_WEEKDAY,
    foldDays,
    formatHoursRow,
    WEEKDAY_NAMES,
    type Dates,
    type HoursRule,
    type NamedDay,
} from '@sevenish/contract';
import {compact, upperFirst} from 'es-toolkit';
import {Info} from 'luxon';

export const PUBLIC_HOLIDAYS = 'Public holidays';
export const MONTH_NAMES = Info.months('long', {locale: 'en-US'});
export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

const FROM_MONDAY = [...EVERY_WEEKDAY.slice(1), 0];
const ROUND_EASTER: Record<number, string> = {[-2]: 'Good Friday', 0: 'Easter', 1: 'Easter Monday'};

const monthName = (month: number) => MONTH_NAMES[month - 1]!.slice(0, 3);

export function longestMonth(month: number): number {
    const leapYear = 2000;
    return dayOf(leapYear, month + 1, 1) - dayOf(leapYear, month, 1);
}

function formatNamedDay(named: NamedDay): string {
    const {year, shift = 0} = named;
    const shifted = (name: string) =>
        shift ? `${countOf(Math.abs(shift), 'day')} ${shift < 0 ? 'before' : 'after'} ${name}` : name;
    if ('easter' in named) {
        return compact([ROUND_EASTER[shift] ?? shifted('Easter'), year]).join(' ');
    }
    if ('day' in named) {
        const day = Math.min(named.day, longestMonth(named.month));
        return compact([shifted(`${monthName(named.month)} ${day}`), year]).join(', ');
    }
    const {nth, weekday, month} = named;
    const which = compact([nth !== -1 && ORDINALS[Math.abs(nth) - 1], nth < 0 && 'last']).join(' ');
    const name = `${which} ${WEEKDAY_NAMES[weekday]} of ${month ? monthName(month) : 'each month'}`;
    return compact([shifted(name), year]).join(' ');
}

function formatDates({from, to}: Dates): string {
    return from ? compact([from, to]).map(formatNamedDay).join(' – ') : `through ${formatNamedDay(to!)}`;
}

function formatWeekdays(weekdays: number[]): string {
    const days = FROM_MONDAY.map(day => ({
        name: WEEKDAY_NAMES[day]!.slice(0, 3),
        spans: weekdays.includes(day) ? ['on'] : [],
    }));
    return foldDays(days)
        .flatMap(({name, spans}) => (spans.length > 0 ? name : []))
        .join(', ');
}

const formatHolidays = (shift?: number) =>
    shift ? `Day ${shift < 0 ? 'before' : 'after'} a public holiday` : PUBLIC_HOLIDAYS;

/** The days of a rule, in words that `readRuleDays` reads back. */
export function formatRuleDays({dates, holidays, holidayShift, weekdays}: HoursRule): string {
    const days = weekdays && formatWeekdays(weekdays);
    const which = compact([holidays && formatHolidays(holidayShift), dates && formatDates(dates)]).join(' in ');
    return which ? upperFirst(compact([which, days]).join(', ')) : `Every ${days ?? 'day'}`;
}

/** Its hours, in words that `readRuleHours` reads back. */
export function formatRuleHours({effect, spans}: HoursRule): string {
    const times = spans.map(formatHoursRow).join(', ');
    return {set: times || 'Closed', add: `Also ${times}`, cut: `Closed ${times}`, vary: 'Varies'}[effect];
}
