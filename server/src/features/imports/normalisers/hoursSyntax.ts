import {
    MINUTES_PER_DAY,
    toSitting,
    toSpan,
    type Dates,
    type NamedDay,
    type RuleDays,
    type Span,
} from '@sevenish/contract';
import {range, uniq} from 'es-toolkit';
import {LRUCache} from 'lru-cache';

/** One rule of an `opening_hours` value, as written. */
export interface WrittenRule {
    separator: string;
    /** The rule applies on a day that any of these matches. Empty when the rule names no days. */
    selectors: RuleDays[];
    spans: Span[];
    /** A comment with no times is `unknown` too. */
    state: 'open' | 'closed' | 'unknown';
}

const NOON = 12 * 60;
const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const listOf = (item: string) => `${item}(?:, ?${item})*`;
const DAY = `(?:${DAYS.join('|')})`;
const MONTH = `(?:${MONTHS.join('|')})`;
const DAY_OF_MONTH = String.raw`(?:0?[1-9]|[12]\d|3[01])(?!\d|:\d)`;
const NAMED_DAY = String.raw`(?:20\d\d )?(?:easter|${MONTH}(?: ${DAY_OF_MONTH}| ${DAY}\[-?[1-5]\])?)(?: [+-]\d\d? days?)?`;
const END = `(?:${NAMED_DAY}|${DAY_OF_MONTH})`;
const WEEKDAYS = String.raw`(?:${DAY}(?:-${DAY}|\[${listOf('-?[1-5]')}\])?|PH(?: [+-]1 days?)?|SH)`;
const SPAN = String.raw`\d\d?:[0-5]\d(?:-\d\d?:[0-5]\d\+?|\+)`;
const RULE = new RegExp(
    `^(?:(?<holidaysFirst>PH, ?)?(?<dates>${listOf(`${END}(?: ?- ?${END})?`)})(?<holidaysLast>, ?PH)?:? ?)?` +
        `(?:(?<onlyOn>PH|SH) (?=${DAY}))?(?<days>${listOf(WEEKDAYS)})? ?` +
        `(?<spans>${listOf(SPAN)})? ?(?<state>open|off|closed|unknown)? ?(?<comment>"")?$`,
);
// "Apr-Oct Su[1]" is not the days from April to October's first Sunday.
const MONTHS_BEFORE_NTH = new RegExp(String.raw`${MONTH} ?- ?${MONTH}(?= ${DAY}\[)`, 'g');
// A comma starts a new rule only after a rule's last word; elsewhere it joins dates, days or spans.
const RULE_SEPARATOR = /(;|\|\||(?<=:\d\d|[+"]|off|closed|open) ?,(?= ?(?:[A-Z]|easter|\d{4} )))/;

class Unreadable extends Error {}

function minutesOf(time: string): number {
    const [hours = 0, minutes = 0] = time.split(':').map(part => parseInt(part, 10));
    return hours * 60 + minutes;
}

function readSpan(text: string): Span {
    const [start = 0, end] = text.split('-').map(minutesOf);
    const span = toSpan({start, end: end ?? start, openEnded: end === undefined});
    // "9:00-5:00" and "11:00-10:00" are more likely a 12-hour clock than a place that closes at dawn.
    const mayBeAfternoon = end !== undefined && end < start && start <= NOON && (/-[1-9]:/.test(text) || end > 6 * 60);
    if (start >= MINUTES_PER_DAY || (end ?? 0) > toSitting(span).end || mayBeAfternoon) {
        throw new Unreadable();
    }
    return span;
}

/** A whole month stands for `otherwise`, its first or last day. A bare number goes on with the month before it. */
function readNamedDay(text: string, otherwise: number, before?: NamedDay): NamedDay {
    const [, year, name = '', day, weekday, nth, shift] =
        /^(?:(\d{4}) )?([a-z]+)? ?(?:(\d+)|(\w\w)\[(-?\d)\])?(?: ?([+-]\d+) days?)?$/i.exec(text)!;
    const rest = {...(year && {year: Number(year)}), ...(shift && {shift: Number(shift)})};
    const month = MONTHS.indexOf(name) + 1;
    if (name === 'easter') {
        return {...rest, easter: true};
    }
    if (weekday) {
        return {...rest, month, weekday: DAYS.indexOf(weekday), nth: Number(nth)};
    }
    if (month) {
        return {...rest, month, day: Number(day ?? otherwise)};
    }
    if (!before || !('day' in before) || Number(day) < before.day) {
        throw new Unreadable();
    }
    return {...before, day: Number(day)};
}

const monthOf = (day: NamedDay) => ('month' in day && day.month) || MONTHS.indexOf('Apr') + 1;

function readDates(list: string): Dates[] {
    let last: NamedDay | undefined;
    return list.split(/, ?/).map(item => {
        const [start = '', written] = item.split(/ ?(?<!\[)- ?(?!\d+ day)/);
        const end = written ?? (new RegExp(`${MONTH}$`).test(start) ? start : undefined);
        const from = readNamedDay(start, 1, last);
        const to = end === undefined ? undefined : readNamedDay(end, 31, from);
        if (to?.year && !from.year) {
            throw new Unreadable();
        }
        if (to && from.year) {
            to.year ??= from.year + Number(monthOf(to) < monthOf(from));
        }
        last = to ?? from;
        return to ? {from, to} : {from};
    });
}

/** "Su[1]" is the first Sunday of every month, or of each month of "Apr-Oct". */
function nthWeekdays(weekday: number, nth: number, dates?: Dates): RuleDays[] {
    if (!dates) {
        return [{dates: {from: {weekday, nth}}}];
    }
    const {from, to} = dates;
    if (!from || !to || !('day' in from) || !('day' in to) || from.day !== 1 || to.day !== 31 || from.year) {
        throw new Unreadable();
    }
    const months = range(((to.month - from.month + 12) % 12) + 1).map(later => ((from.month + later - 1) % 12) + 1);
    return months.map(month => ({dates: {from: {month, weekday, nth}}}));
}

/** School holidays (SH) pick no day, since nobody publishes them for the world. */
function readDays(list: string, onlyOn?: string, dates?: Dates): RuleDays[] {
    if (onlyOn === 'SH') {
        return [{weekdays: []}];
    }
    const selectors: RuleDays[] = [];
    const weekdays: number[] = [];
    for (const [item] of list.matchAll(new RegExp(WEEKDAYS, 'g'))) {
        const [first = -1, last = first] = (item.match(/[A-Z][a-z]/g) ?? []).map(day => DAYS.indexOf(day));
        if (item.startsWith('PH')) {
            const shift = item.split(' ')[1];
            selectors.push({...(dates && {dates}), holidays: true, ...(shift && {holidayShift: Number(shift)})});
        } else if (item.endsWith(']')) {
            selectors.push(...item.match(/-?\d/g)!.flatMap(nth => nthWeekdays(first, Number(nth), dates)));
        } else if (first >= 0) {
            weekdays.push(...range(((last - first + 7) % 7) + 1).map(later => (first + later) % 7));
        }
    }
    const all = [{...(dates && {dates}), weekdays: uniq(weekdays).sort()}, ...selectors];
    return onlyOn ? all.map(selector => ({...selector, holidays: true})) : all;
}

function readRule(text: string): Omit<WrittenRule, 'separator'> {
    const {holidaysFirst, dates, holidaysLast, onlyOn, days, spans, state, comment} = RULE.exec(text)?.groups ?? {};
    if (!spans && !state && !comment) {
        throw new Unreadable();
    }
    const periods = dates ? readDates(dates) : [];
    const isUnknown = state === 'unknown' || (!state && !spans);
    const selectors = days
        ? (dates ? periods : [undefined]).flatMap(period => readDays(days, onlyOn, period))
        : periods.map(period => ({dates: period}));
    return {
        selectors: holidaysFirst || holidaysLast ? [...readDays(days ?? 'PH', 'PH'), ...selectors] : selectors,
        spans: spans?.split(/, ?/).map(readSpan) ?? [],
        state: state === 'off' || state === 'closed' ? 'closed' : isUnknown ? 'unknown' : 'open',
    };
}

// Cached by rule, since many different values share the same rules.
const remembered = new LRUCache<string, ReturnType<typeof readRule>>({max: 10_000, memoMethod: text => readRule(text)});

/** The rules of a value in the standard spelling. Undefined if any of them can't be read, or follows the sun. */
export function readWrittenRules(text: string): WrittenRule[] | undefined {
    const parts = text
        .replace(/"[^"]*"/g, '""')
        .replace(MONTHS_BEFORE_NTH, '$&:')
        .replace('24/7', '00:00-24:00')
        .replace(/00:00-24:00 (?=off|closed)/g, '')
        .split(RULE_SEPARATOR);
    try {
        return parts.flatMap((part, index) =>
            index % 2 === 0 && part.trim()
                ? {...remembered.memo(part.trim()), separator: parts[index - 1]?.trim() ?? ';'}
                : [],
        );
    } catch (error) {
        if (error instanceof Unreadable) {
            return undefined;
        }
        throw error;
    }
}
