import {
    closesDay,
    EVERY_WEEKDAY,
    hasOpeningTimes,
    isWeekly,
    MINUTES_PER_DAY,
    opensPlace,
    rowsOfRule,
    toSitting,
    toSpan,
    weekSpans,
    type Hours,
    type HoursRule,
    type Span,
    type WeekSpan,
} from '@sevenish/contract';
import {codesOfDates} from './dayCodes';
import {storedScheduleOf, writeSchedule, type ScheduledPlace} from './schedules';

// Each weekday has two days' worth of slots, for what opens on it and runs into the next.
const SLOTS_PER_WEEKDAY = 2 * MINUTES_PER_DAY;

/** A rule as `is_open_by_date` reads it. The first layer that covers a day and `decides` a slot says whether it is open. */
interface Layer {
    days?: string;
    /** It covers only the days that lie this many after a public holiday. */
    holiday?: number;
    decides: string;
    opens: string;
}

export interface HoursColumns {
    timeZone: string;
    schedule: string;
    /** The minutes of the week at which it is open. With `datedHours`, those at which it ever is. */
    openMinutes: string;
    datedHours: Layer[] | null;
    holidayCountry: string | null;
    happyMinutes: string | null;
    closedForGood: boolean;
}

export const multirange = (ranges: readonly WeekSpan[]) => `{${ranges.map(([start, end]) => `[${start},${end})`)}}`;

function slotsOf(rows: (Span & {weekday: number})[]): string {
    return multirange(
        rows.map(row => {
            const {start, end} = toSitting(row);
            return [row.weekday * SLOTS_PER_WEEKDAY + start, row.weekday * SLOTS_PER_WEEKDAY + end];
        }),
    );
}

function toLayer(rule: HoursRule): Layer {
    const {dates, holidays, holidayShift = 0, weekdays = EVERY_WEEKDAY, effect} = rule;
    const slots = slotsOf(rowsOfRule(rule));
    const wholeDays = multirange(
        weekdays.map(weekday => [weekday * SLOTS_PER_WEEKDAY, (weekday + 1) * SLOTS_PER_WEEKDAY]),
    );
    return {
        days: dates && multirange(codesOfDates(dates).map(([first, last]) => [first, last + 1])),
        holiday: holidays ? holidayShift : undefined,
        decides: effect === 'set' ? wholeDays : slots,
        opens: effect === 'cut' ? '{}' : slots,
    };
}

function layersOf({hours, hoursRules}: Hours): Layer[] {
    const layers = hoursRules.filter(rule => rule.effect !== 'vary').map(toLayer);
    return [...layers.reverse(), {decides: slotsOf(hours), opens: slotsOf(hours)}];
}

function spansEverOpen({hours, hoursRules}: Hours): WeekSpan[] {
    const ruled = hoursRules.filter(opensPlace).flatMap(rowsOfRule);
    const closingOf = (span: Span) => toSpan({...toSitting(span), openEnded: false}).closes!;
    return weekSpans([...hours, ...ruled.map(row => ({...row, closes: closingOf(row)}))]);
}

/** What a search row holds of a place's hours. */
export function hoursColumns(place: ScheduledPlace): HoursColumns {
    const schedule = storedScheduleOf(place);
    const {timeZone, spans, happySpans} = schedule;
    // A closed date alone leaves the hours unknown.
    const isKnown = hasOpeningTimes(place) || place.hoursRules.some(rule => isWeekly(rule) && closesDay(rule));
    const dated = isKnown ? schedule.dated : undefined;
    return {
        timeZone,
        schedule: writeSchedule(schedule),
        openMinutes: multirange(dated ? spansEverOpen(dated) : spans),
        datedHours: dated ? layersOf(dated) : null,
        holidayCountry: dated?.country ?? null,
        happyMinutes: happySpans ? multirange(happySpans) : null,
        closedForGood: place.closedForGood,
    };
}
