import {
    dateOfDay,
    periodsFrom,
    WEEKDAY_NAMES,
    yearOfDay,
    type Dates,
    type NamedDay,
    type RuleDays,
} from '@sevenish/contract';
import {range, uniq} from 'es-toolkit';
import {readDate} from '../parsers/dates';
import {unreadable} from '../parsers/values';
import {longestMonth, MONTH_NAMES, ORDINALS} from './dayWording';

/** Where and when the dates are typed. */
export interface Whereabouts {
    today: string;
    country: string | null;
}

const MAX_LENGTH = 160;
const HOW_TO_WRITE = 'Enter days such as Dec 25, Aug 1–15, May–Sep, Good Friday or last Monday of May.';

const WEEKDAY = String.raw`(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b`;
const TO = '(?: ?- ?| (?:to|until|till|through|thru) )';
const DAY_RUN = `(?:${WEEKDAY}(?:${TO}${WEEKDAY})?|weekdays|weekends)`;
const DAY_LIST = `${DAY_RUN}(?:(?:, ?| and | ?& ?)${DAY_RUN})*`;
const DAYS_AFTER = new RegExp(`^(?<dates>.*?)(?:, ?(?:on )?| on |^every )(?<days>${DAY_LIST})(?: only)?$`);
const DAYS_BEFORE = new RegExp(`^(?<days>${DAY_LIST}) (?:in|from|during) (?<dates>.+)$`);
const NTH_WEEKDAY = new RegExp(
    `^(?:(${ORDINALS.join('|')}|[1-5](?:st|nd|rd|th)) )?(last )?(${WEEKDAY}) (?:of|in) (.+)$`,
);

// The commas in "Friday, Dec 24, 2027" don't separate dates.
const BETWEEN_DATES = new RegExp(
    String.raw`,? and | ?[&;] ?|(?<!(?<!good |easter )${WEEKDAY}),(?! ?\d{4}(?![-/.]\d)) ?`,
);
const HOLIDAYS = String.raw`(?:days? (before|after) )?(?:all |a )?(?:public |bank |federal )?holidays?\b`;
const HOLIDAYS_AND_DATES = new RegExp(`^(?:every day$)?(${HOLIDAYS})? ?(?:in )?(.*)$`);

const FEASTS: [RegExp, NamedDay][] = [
    [/^new years?( day)?$/, {month: 1, day: 1}],
    [/^good friday$/, {easter: true, shift: -2}],
    [/^easter( sunday| day)?$/, {easter: true}],
    [/^easter monday$/, {easter: true, shift: 1}],
    [/^(christmas|xmas) eve$/, {month: 12, day: 24}],
    [/^(christmas|xmas)( day)?$/, {month: 12, day: 25}],
    [/^boxing day$/, {month: 12, day: 26}],
    [/^new years? eve$/, {month: 12, day: 31}],
];
const NATIONAL_FEASTS: Record<string, typeof FEASTS> = {
    US: [
        [/^memorial day$/, {month: 5, weekday: 1, nth: -1}],
        [/^(independence day|fourth of july)$/, {month: 7, day: 4}],
        [/^labou?r day$/, {month: 9, weekday: 1, nth: 1}],
        [/^thanksgiving( day)?$/, {month: 11, weekday: 4, nth: 4}],
    ],
    CA: [
        [/^canada day$/, {month: 7, day: 1}],
        [/^labou?r day$/, {month: 9, weekday: 1, nth: 1}],
        [/^thanksgiving( day)?$/, {month: 10, weekday: 1, nth: 2}],
    ],
};

const indexIn = (names: readonly string[], start: string) =>
    names.findIndex(name => name.toLowerCase().startsWith(start));
const weekdayOf = (word: string) => indexIn(WEEKDAY_NAMES, word.slice(0, 3));
const monthOf = (word = '') => (word.length < 3 ? 0 : indexIn(MONTH_NAMES, word) + 1);

function readWeekdays(list: string): number[] {
    const runs = list.replace('weekdays', 'mon-fri').replace('weekends', 'sat-sun').match(new RegExp(DAY_RUN, 'g'))!;
    const days = runs.flatMap(run => {
        const [first = 0, last = first] = (run.match(new RegExp(WEEKDAY, 'g')) ?? []).map(weekdayOf);
        return range(((last - first + 7) % 7) + 1).map(later => (first + later) % 7);
    });
    return uniq(days).sort();
}

/** A month alone stands for its first day, or as an end for its last. */
function readYearlyDay(text: string, isEnd: boolean, country: string | null): NamedDay | undefined {
    const [, ordinal, last, weekday, inMonth = ''] = NTH_WEEKDAY.exec(text) ?? [];
    if (weekday && (ordinal || last) && (monthOf(inMonth) || /^(each |every )?month$/.test(inMonth))) {
        const nth = ordinal ? parseInt(ordinal, 10) || ORDINALS.indexOf(ordinal) + 1 : 1;
        return {
            ...(monthOf(inMonth) > 0 && {month: monthOf(inMonth)}),
            weekday: weekdayOf(weekday),
            nth: last ? -nth : nth,
        };
    }
    const [, before, word, after] = /^(?:(\d\d?) (?:of )?)?([a-z]+) ?(\d\d?)?$/.exec(text) ?? [];
    const month = monthOf(word);
    if (month && !(before && after)) {
        const day = Number(before ?? after ?? (isEnd ? longestMonth(month) : 1));
        if (day < 1 || day > longestMonth(month)) {
            throw unreadable(`${MONTH_NAMES[month - 1]} has no day ${day}.`);
        }
        return {month, day};
    }
    return [...FEASTS, ...(NATIONAL_FEASTS[country ?? ''] ?? [])].find(([name]) => name.test(text))?.[1];
}

function readNamedDay(text: string, isEnd: boolean, {today, country}: Whereabouts): NamedDay {
    const [, days = '1', side, name = '', year] = /^(?:(?:(\d\d?) )?days? (before|after) )?(.*?)(?:,? (20\d\d))?$/.exec(
        text,
    )!;
    const named = readYearlyDay(name, isEnd, country);
    if (named) {
        const shift = (named.shift ?? 0) + (side ? Number(days) * (side === 'before' ? -1 : 1) : 0);
        return {...named, ...((shift || named.shift) && {shift}), ...(year && {year: Number(year)})};
    }
    // "Fridays" is not the coming Friday.
    if (/days\b/.test(text) || !new RegExp(`\\d|today|tomorrow|${WEEKDAY}`).test(text)) {
        throw unreadable(HOW_TO_WRITE);
    }
    const [inYear, month, day] = readDate(text, today).split('-').map(Number);
    return {year: inYear, month: month!, day: day!};
}

/** Both ends in full: "Aug 1-15" and "1-15 Aug" share their month, and "August" is all of it. */
function endsOf(text: string): string[] {
    const ends = text
        .replace(/\b(\d{4}-\d\d?-\d\d?|\d\d?-\d\d?-\d{4})\b|^\d\d?-\d\d?$/g, date => date.replaceAll('-', '/'))
        .replace(/^from /, '')
        .replace(new RegExp(`^([a-z]+) (\\d\\d?)${TO}(\\d\\d?(?:,? \\d{4})?)$`), '$1 $2-$1 $3')
        .replace(new RegExp(`^(\\d\\d?)${TO}(\\d\\d? ([a-z]+).*)$`), '$1 $3-$2')
        .split(new RegExp(TO));
    if (ends.length > 2) {
        throw unreadable(HOW_TO_WRITE);
    }
    return monthOf(text.replace(/,? \d{4}$/, '')) ? [text, text] : ends;
}

/** Each of "Dec 24, 25 and 31" or "24 & 25 Dec", with its month. */
function datesListed(text: string): string[] {
    const items = text.replace(/[,;]$/, '').split(BETWEEN_DATES);
    const months = items.map(item => item.match(/[a-z]+/g)?.findLast(word => monthOf(word)));
    return items.map((item, index) => {
        const month = /^\d/.test(text) ? months.slice(index).find(Boolean) : months.slice(0, index).findLast(Boolean);
        return month && /^\d\d?( ?- ?\d\d?)?(,? \d{4})?$/.test(item) ? `${month} ${item}` : item;
    });
}

const inYear = (day: NamedDay, year?: number): NamedDay => {
    const dated = {...day, year};
    if (!year) {
        delete dated.year;
    }
    return dated;
};

/** Dates without a year mean the current or next occurrence. */
function settleYears(from: NamedDay, to: NamedDay | undefined, today: string): Dates {
    const lastDayFrom = (year: number) => periodsFrom({from: inYear(from), to: to && inYear(to)}, year)[0]![1];
    const thisYear = Number(today.slice(0, 4));
    const fits = (year: number) =>
        to?.year ? yearOfDay(lastDayFrom(year)) >= to.year : dateOfDay(lastDayFrom(year)) >= today;
    const year =
        from.year ??
        range(-1, 2)
            .map(later => (to?.year ?? thisYear) + later)
            .find(fits)!;
    const dates = {from: inYear(from, year), ...(to && {to: inYear(to, to.year ?? yearOfDay(lastDayFrom(year)))})};
    const [first, last] = periodsFrom(dates, year)[0]!;
    if (last < first) {
        throw unreadable(to ? 'The last day is before the first.' : `${year} has no such day.`);
    }
    if (dateOfDay(last) < today) {
        throw unreadable('That has passed. Check the year.');
    }
    return dates;
}

function readDates(text: string, yearly: boolean, whereabouts: Whereabouts): Dates {
    const [from, to] = endsOf(text).map((end, index) => readNamedDay(end, index > 0, whereabouts)) as [
        NamedDay,
        NamedDay?,
    ];
    if ([from, to].some(day => day && 'nth' in day && !day.month)) {
        if (to) {
            throw unreadable(HOW_TO_WRITE);
        }
        return {from: inYear(from)};
    }
    if (to && 'day' in from && 'day' in to && from.month === to.month && to.day < from.day && !(from.year && to.year)) {
        throw unreadable('The last day is before the first.');
    }
    return yearly ? {from: inYear(from), ...(to && {to: inYear(to)})} : settleYears(from, to, whereabouts.today);
}

/** Reads typed days: "Dec 24, 25", "Aug 1-15", "May to September, Mon-Fri", "Good Friday", "public holidays". */
export function readRuleDays(typed: string, yearly: boolean, whereabouts: Whereabouts): RuleDays[] {
    if (typed.length > MAX_LENGTH) {
        throw unreadable(HOW_TO_WRITE);
    }
    const text = typed
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(/\p{Dash}+/gu, '-')
        .replace(new RegExp(`['’]|(?<=[a-z])\\.|\\bthe |(?<=\\d)(?:st|nd|rd|th)\\b(?! (?:last |${WEEKDAY}))`, 'g'), '')
        .trim();
    const {dates: rest = text, days} = (DAYS_AFTER.exec(text) ?? DAYS_BEFORE.exec(text))?.groups ?? {};
    return datesListed(rest).map(item => {
        const [, holidays, side, dates] = HOLIDAYS_AND_DATES.exec(item)!;
        return {
            ...(dates && {dates: readDates(dates, yearly, whereabouts)}),
            ...(holidays && {holidays: true}),
            ...(side && {holidayShift: side === 'before' ? -1 : 1}),
            ...(days && {weekdays: readWeekdays(days)}),
        };
    });
}
