import {describeOverlap, findOverlaps, type HoursRow} from '@sevenish/contract';
import {difference, groupBy, range} from 'es-toolkit';

/** An opening and a closing time, and the days that they apply to. `closes` is empty for an open end. */
export interface HoursSet extends Omit<HoursRow, 'weekday'> {
    weekdays: number[];
}

const WEEK = range(7);

/** The first set is dinner on every day. A later one takes the days left over, or else is lunch. */
export function nextHoursSet(sets: HoursSet[]): HoursSet {
    const leftOver = difference(
        WEEK,
        sets.flatMap(set => set.weekdays),
    );
    return leftOver.length > 0
        ? {weekdays: leftOver, opens: '17:00', closes: '22:00'}
        : {weekdays: WEEK, opens: '12:00', closes: '14:30'};
}

export function hoursRowsOf(sets: HoursSet[]): HoursRow[] {
    return sets.flatMap(({weekdays, opens, closes}) => weekdays.map(weekday => ({weekday, opens, closes})));
}

export function hoursSetsOf(rows: HoursRow[]): HoursSet[] {
    return Object.values(groupBy(rows, ({opens, closes}) => `${opens} ${closes}`)).map(alike => ({
        weekdays: alike.map(row => row.weekday),
        opens: alike[0]!.opens,
        closes: alike[0]!.closes,
    }));
}

/** The first error in these sets, and the index of the set to show it beside. */
export function problemWith(sets: HoursSet[]): {at: number; message: string} | undefined {
    const dayless = sets.findIndex(set => set.weekdays.length === 0);
    if (dayless !== -1) {
        return {at: dayless, message: 'Choose a day for these hours, or remove them.'};
    }
    const endless = sets.findIndex(set => !set.closes);
    if (endless !== -1) {
        return {at: endless, message: 'Choose when it usually closes.'};
    }
    const [overlap] = findOverlaps(sets.flatMap((set, at) => hoursRowsOf([set]).map(row => ({...row, at}))));
    return overlap && {at: Math.max(overlap.earlier.at, overlap.later.at), message: describeOverlap(overlap)};
}
