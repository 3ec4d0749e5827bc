import {MS_PER_DAY} from './hours';

// A day is a whole number here: days since 1 January 1970, on the place's own calendar.

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** A day as people name it. With no year it comes every year. */
export type NamedDay = {year?: number; /** Days later, or earlier. */ shift?: number} & (
    | {month: number; day: number}
    // With no month it comes every month. An `nth` of -1 is the last.
    | {month?: number; weekday: number; nth: number}
    | {easter: true}
);

/** `from` alone is that one day, and `to` alone is every day up to it. Both ends count. */
export interface Dates {
    from?: NamedDay;
    to?: NamedDay;
}

type Period = [first: number, last: number];

export const dayOf = (year: number, month: number, day: number) => Date.UTC(year, month - 1, day) / MS_PER_DAY;
export const yearOfDay = (day: number) => new Date(day * MS_PER_DAY).getUTCFullYear();
export const weekdayOfDay = (day: number) => ((day % 7) + 11) % 7;
export const dateOfDay = (day: number) => new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

/** Western Easter Sunday, by Gauss's method as Lichtenberg amended it. */
export function easterIn(year: number): number {
    const century = Math.floor(year / 100);
    const skippedLeapDays = Math.floor((3 * century + 3) / 4);
    const lunarYear = year % 19;
    const moonAge = (19 * lunarYear + 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25)) % 30;
    const fullMoon = dayOf(year, 3, 21 + moonAge - Math.floor((moonAge + Math.floor(lunarYear / 11)) / 29));
    return fullMoon + 7 - weekdayOfDay(fullMoon);
}

/** A period of one day. A day that doesn't exist, such as February 30, gives one that ends before it starts. */
function findDay(named: NamedDay, inYear: number, inMonth = 1): Period {
    const {year = inYear, shift = 0} = named;
    if ('easter' in named) {
        return [easterIn(year) + shift, easterIn(year) + shift];
    }
    const {month = inMonth} = named;
    const [first, next] = [dayOf(year, month, 1), dayOf(year, month + 1, 1)];
    let day: number;
    if ('day' in named) {
        day = first + named.day - 1;
    } else {
        const weekStart = named.nth > 0 ? first + 7 * (named.nth - 1) : next + 7 * named.nth;
        day = weekStart + ((named.weekday - weekdayOfDay(weekStart) + 7) % 7);
    }
    return [Math.min(Math.max(day, first), next) + shift, Math.min(day, next - 1) + shift];
}

/** The periods that start in that year, or in the year that the dates name. */
export function periodsFrom({from, to}: Dates, year: number): Period[] {
    if (!from) {
        return [[-Infinity, to ? findDay(to, year)[1] : Infinity]];
    }
    if (!to) {
        return 'nth' in from && !from.month ? MONTHS.map(month => findDay(from, year, month)) : [findDay(from, year)];
    }
    const [first] = findDay(from, year);
    const end = findDay(to, year);
    return [[first, (end[0] < first ? findDay(to, year + 1) : end)[1]]];
}

/** The days of that year that the dates cover. */
function periodsWithin(dates: Dates, year: number): Period[] {
    const [newYear, lastDay] = [dayOf(year, 1, 1), dayOf(year, 12, 31)];
    return (isOneOff(dates) ? [year] : [year - 1, year, year + 1])
        .flatMap(each => periodsFrom(dates, each))
        .map(([first, last]): Period => [Math.max(first, newYear), Math.min(last, lastDay)])
        .filter(([first, last]) => first <= last);
}

export function isOneOff({from, to}: Dates): boolean {
    return (from ?? to)?.year !== undefined;
}

const periodsByYear = new WeakMap<Dates, {year: number; periods: Period[]}>();

export function coversDay(dates: Dates, day: number): boolean {
    const year = yearOfDay(day);
    // Cached, because finding the end of a season calls this for each day in turn.
    if (periodsByYear.get(dates)?.year !== year) {
        periodsByYear.set(dates, {year, periods: periodsWithin(dates, year)});
    }
    return periodsByYear.get(dates)!.periods.some(([first, last]) => first <= day && day <= last);
}

/** How many days in a row the dates cover, in a usual year. */
export function lengthOfDates(dates: Dates): number {
    const [first, last] = periodsFrom(dates, 2001)[0]!;
    return last - first + 1;
}
