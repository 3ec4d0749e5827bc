import {minuteOfDay, MINUTES_PER_DAY, type HoursRow} from './hours';
import {coversDay, lengthOfDates, weekdayOfDay, type Dates} from './namedDays';

export const MAX_HOURS_RULES = 60;
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

// With no closing time, a place counts as open until midnight, within these bounds.
const OPEN_END_MINUTES = {least: 4 * 60, most: 12 * 60};

/** Null `closes` is an open end: "from 5 PM". */
export interface Span {
    opens: string;
    closes: string | null;
}

/** Applies to the days that fit all of its `dates`, `holidays` and `weekdays`; with none of them, to every day. */
export interface HoursRule {
    dates?: Dates;
    holidays?: boolean;
    /** With `holidays`: -1 picks the day before each one instead, and 1 the day after. */
    holidayShift?: number;
    weekdays?: number[];
    /** The spans replace the day's, join them, or are taken out of them. `vary` only says that the hours may differ. */
    effect: 'set' | 'add' | 'cut' | 'vary';
    spans: Span[];
}

export type RuleDays = Omit<HoursRule, 'effect' | 'spans'>;

/** The week, and the rules that are applied to it in order. */
export interface Hours {
    hours: HoursRow[];
    hoursRules: HoursRule[];
}

export interface DatedHours extends Hours {
    /** `perhaps` is a public holiday that only some regions or trades keep, or only for part of the day. */
    holidayOn(day: number): 'yes' | 'perhaps' | undefined;
}

/** In minutes from the start of the day on which it opens, so `end` may lie in the next. */
export interface Sitting {
    start: number;
    end: number;
    /** `end` is a guess. */
    openEnded?: boolean;
}

interface HoursOfDay {
    sittings: Sitting[];
    /** A rule closes the whole day. This can be known even when the weekly hours aren't. */
    shut: boolean;
    doubt?: 'holiday' | 'varies';
}

export const CLOSED_FOR_NOW: HoursRule = {effect: 'set', spans: []};

export const opensPlace = ({effect, spans}: HoursRule) => spans.length > 0 && effect !== 'cut';
export const closesDay = ({effect, spans}: HoursRule) => spans.length === 0 && effect === 'set';
export const isWeekly = ({dates, holidays}: Pick<HoursRule, 'dates' | 'holidays'>) => !dates && !holidays;

/** Whether anything at all is known, if only a closure. */
export function hasHours({hours, hoursRules}: Hours): boolean {
    return hours.length > 0 || hoursRules.length > 0;
}

export function hasOpeningTimes({hours, hoursRules}: Hours): boolean {
    return hours.length > 0 || hoursRules.some(opensPlace);
}

export function toSitting({opens, closes}: Span): Sitting {
    const start = minuteOfDay(opens);
    if (closes === null) {
        const {least, most} = OPEN_END_MINUTES;
        return {start, end: Math.min(Math.max(MINUTES_PER_DAY, start + least), start + most), openEnded: true};
    }
    return {start, end: minuteOfDay(closes) + (closes <= opens ? MINUTES_PER_DAY : 0)};
}

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);
const clockTimeOf = (minutes: number) => `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

export function toSpan({start, end, openEnded}: Sitting): Span {
    return {opens: clockTimeOf(start), closes: openEnded ? null : clockTimeOf(end)};
}

export function cutOut(sittings: Sitting[], gap: Sitting): Sitting[] {
    return sittings
        .flatMap(sitting =>
            gap.start < sitting.end && sitting.start < gap.end
                ? [
                      {start: sitting.start, end: gap.start},
                      {...sitting, start: gap.end},
                  ]
                : sitting,
        )
        .filter(({start, end}) => start < end);
}

function applyRules({hours, hoursRules}: Hours, day: number, isItsHoliday: (rule: HoursRule) => boolean): HoursOfDay {
    const weekday = weekdayOfDay(day);
    let result: HoursOfDay = {sittings: hours.filter(row => row.weekday === weekday).map(toSitting), shut: false};
    for (const rule of hoursRules) {
        const {dates, holidays, weekdays = EVERY_WEEKDAY, effect} = rule;
        if (!weekdays.includes(weekday) || (holidays && !isItsHoliday(rule)) || (dates && !coversDay(dates, day))) {
            continue;
        }
        const sittings = rule.spans.map(toSitting);
        if (effect === 'set') {
            result = {sittings, shut: closesDay(rule)};
        } else if (effect === 'vary') {
            result.doubt = holidays ? 'holiday' : 'varies';
        } else {
            result.sittings =
                effect === 'add' ? [...result.sittings, ...sittings] : sittings.reduce(cutOut, result.sittings);
        }
    }
    result.sittings.sort((a, b) => a.start - b.start);
    return result;
}

export function haveSameSittings(a: HoursOfDay, b: HoursOfDay): boolean {
    return JSON.stringify(a.sittings) === JSON.stringify(b.sittings);
}

/** What opens on that day. A night belongs to the day on which it starts, whatever the next day's rules say. */
export function hoursOn(dated: DatedHours, day: number): HoursOfDay {
    const holidayOf = ({holidays, holidayShift = 0}: HoursRule) => holidays && dated.holidayOn(day - holidayShift);
    const hours = applyRules(dated, day, rule => holidayOf(rule) === 'yes');
    const isUnsure = dated.hoursRules.some(rule => holidayOf(rule) === 'perhaps');
    const ifKept = isUnsure && applyRules(dated, day, rule => Boolean(holidayOf(rule)));
    return ifKept && (ifKept.doubt || !haveSameSittings(hours, ifKept)) ? {...hours, doubt: 'holiday'} : hours;
}

/** Splits a week, Sunday first, into rows and rules. A row must have a closing time, so an open end becomes a rule. */
export function hoursOfWeek(week: Span[][]): Hours {
    const hours: HoursRow[] = [];
    const openEnds = new Map<string, number[]>();
    week.forEach((spans, weekday) => {
        for (const {opens, closes} of spans) {
            if (closes === null) {
                openEnds.set(opens, [...(openEnds.get(opens) ?? []), weekday]);
            } else {
                hours.push({weekday, opens, closes});
            }
        }
    });
    const hoursRules = [...openEnds].map(([opens, weekdays]): HoursRule => ({
        weekdays,
        effect: 'add',
        spans: [{opens, closes: null}],
    }));
    return {hours, hoursRules};
}

export const addsToWeek = (rule: HoursRule) => isWeekly(rule) && rule.effect === 'add';

/** The ordinary week's rows, with its open ends. */
export function weekOf({hours, hoursRules}: Hours): (Span & {weekday: number})[] {
    return [...hours, ...hoursRules.filter(addsToWeek).flatMap(rowsOfRule)];
}

function rowsOfRule({weekdays = EVERY_WEEKDAY, spans}: HoursRule): (Span & {weekday: number})[] {
    return weekdays.flatMap(weekday => spans.map(span => ({weekday, ...span})));
}

/** Hours for more than a week in a row. */
export function isSeason(rule: HoursRule): boolean {
    return opensPlace(rule) && !rule.holidays && rule.dates !== undefined && lengthOfDates(rule.dates) > 7;
}

/** Later rules win, so a season is moved before the rules that it would override, such as Christmas Day. */
export function seasonsFirst(rules: HoursRule[]): HoursRule[] {
    const ordered: HoursRule[] = [];
    for (const rule of rules) {
        const isNarrower = (other: HoursRule) =>
            other.holidays ||
            (other.dates && !isSeason(other) && lengthOfDates(other.dates) < lengthOfDates(rule.dates!));
        const at = isSeason(rule) ? ordered.findIndex(isNarrower) : -1;
        ordered.splice(at < 0 ? ordered.length : at, 0, rule);
    }
    return ordered;
}

/** The rules to keep when someone replaces only the weekly hours. */
export function rulesBesideNewWeek({hours, hoursRules}: Hours): HoursRule[] {
    return hoursRules.filter(rule => !isWeekly(rule) && !(hours.length === 0 && isSeason(rule)));
}

/** Closed for now, or until a day. */
export function isPause(rule: HoursRule): boolean {
    return closesDay(rule) && !rule.dates?.from && !rule.holidays && !rule.weekdays;
}
