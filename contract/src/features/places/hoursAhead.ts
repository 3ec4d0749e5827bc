import {array, object, string, type InferType} from 'yup';
import {choice, clockTime} from '../../fields';
import {hasOpeningTimes, haveSameSittings, hoursOn, isWeekly, toSpan, type HoursRule} from './hoursRules';
import {coversDay, dateOfDay, lengthOfDates} from './namedDays';
import {areHoursUnknown, placeDay, type Schedule} from './openState';

const DAYS_WARNED_OF = 14;
// A season of at least this many days counts as the place's usual hours while it lasts.
const SETTLED_DAYS = 28;

export const comingDaySchema = object({
    date: string().required(),
    /** Null `closes` is an open end. Left out when the day's hours are unknown. */
    spans: array(object({opens: clockTime().required(), closes: clockTime().nullable().defined()})),
    /** `different`: not the weekday's usual hours. `holiday` and `varies`: the hours may differ. */
    exception: choice(['different', 'holiday', 'varies']),
});
export type ComingDay = InferType<typeof comingDaySchema>;

/** Whether these are the place's usual hours for the time being. */
export function isSettledOn(day: number, {dates, holidays}: HoursRule): boolean {
    return Boolean(dates?.from && !holidays && lengthOfDates(dates) >= SETTLED_DAYS && coversDay(dates, day));
}

/** Starts with yesterday, whose hours may run past midnight. Undefined if every week is the same. */
export function comingDaysAt(schedule: Schedule, at: Date): ComingDay[] | undefined {
    const {timeZone, dated} = schedule;
    if (!dated) {
        return undefined;
    }
    const today = placeDay(timeZone, at);
    const usualRules = dated.hoursRules.filter(rule => isWeekly(rule) || isSettledOn(today, rule));
    const usual = {...dated, hoursRules: usualRules.map(rule => ({...rule, dates: undefined}))};
    const isUnknown = !hasOpeningTimes(dated) || areHoursUnknown(schedule, at);
    return Array.from({length: DAYS_WARNED_OF + 2}, (_, index) => {
        const day = today - 1 + index;
        const [hours, usualHours] = [hoursOn(dated, day), hoursOn(usual, day)];
        if (isUnknown) {
            return {date: dateOfDay(day), ...(hours.shut && {spans: [], exception: 'different'})};
        }
        const exception = hours.doubt ?? (haveSameSittings(hours, usualHours) ? undefined : 'different');
        return {date: dateOfDay(day), spans: hours.sittings.map(toSpan), exception};
    });
}
