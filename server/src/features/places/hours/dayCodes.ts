import {
    dayOf,
    easterIn,
    isOneOff,
    periodsFrom,
    periodsWithin,
    weekdayOfDay,
    yearOfDay,
    type Dates,
    type Period,
} from '@sevenish/contract';
import {compact, range, uniqBy} from 'es-toolkit';

// Dates that come every year are stored in a form that holds for all years, so that no row ever runs out. For December 25
// there are only two kinds of year, for Thanksgiving 14, and for Easter 70. A day's code is its kind of year and its
// place in that year; the numbers below the codes are days as such, for dates that come once.
const FIRST_CODE = 1_000_000;
const CODES_PER_YEAR = 366;
const YEARS = range(1900, 3000);

const leapDays = (year: number) => dayOf(year, 3, 1) - dayOf(year, 2, 29);

function calendarBy(kindOf: (year: number) => number) {
    return {
        sampleYears: uniqBy(YEARS, kindOf),
        codeOf(day: number) {
            const year = yearOfDay(day);
            return FIRST_CODE + kindOf(year) * CODES_PER_YEAR + day - dayOf(year, 1, 1);
        },
    };
}

const BY_DATE = calendarBy(leapDays);
const BY_WEEKDAY = calendarBy(year => 2 * (1 + weekdayOfDay(dayOf(year, 1, 1))) + leapDays(year));
const BY_EASTER = calendarBy(year => 2 * (easterIn(year) - dayOf(year, 3, 1)) + leapDays(year));

/** Dates cover a day if they hold one of its codes. */
export function codesOfDay(day: number): number[] {
    return [day, ...[BY_DATE, BY_WEEKDAY, BY_EASTER].map(({codeOf}) => codeOf(day))];
}

export function codesOfDates(dates: Dates): Period[] {
    if (isOneOff(dates)) {
        return periodsFrom(dates, 0)
            .filter(([first, last]) => first <= last)
            .map(([first, last]) => [Math.max(first, -FIRST_CODE), last]);
    }
    const ends = compact([dates.from, dates.to]);
    const dependsOn = (key: string) => ends.some(end => key in end);
    const {sampleYears, codeOf} = dependsOn('easter') ? BY_EASTER : dependsOn('nth') ? BY_WEEKDAY : BY_DATE;
    return sampleYears
        .flatMap(year => periodsWithin(dates, year))
        .map(([first, last]) => [codeOf(first), codeOf(last)]);
}
