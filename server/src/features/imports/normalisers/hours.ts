import type {HoursRow} from '@sevenish/contract';
import {isSubset, range} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import OsmHours from 'opening_hours';

type Span = [opens: number, closes: number];

const DAY_MINUTES = 24 * 60;
const NOON = 12 * 60;
const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

const DAY = `(?:${DAYS.join('|')})`;
const SELECTOR = `(?:${DAY}(?:-${DAY})?|PH|SH)`;
const SPAN = String.raw`\d\d?:[0-5]\d-\d\d?:[0-5]\d\+?`;
const listOf = (item: string) => `${item}(?:, ?${item})*`;
const WEEKLY_RULE = new RegExp(`^(${listOf(SELECTOR)})? ?(?:(${listOf(SPAN)})(?: open)?|off|closed)$`);
const SINGLE_DATE_RULE = new RegExp(
    String.raw`^(?:easter|(?:\d{4} )?[A-Z][a-z]{2} (?:\d\d(?![:\d+]| ?- ?(?:[A-Z]|\d{4}))|${DAY}\[-?\d\])|Dec \d\d-(?:Dec|Jan) \d\d)`,
);
// A comma starts a new rule only after a rule's last word; elsewhere it joins days or spans.
const RULE_SEPARATOR = /(;|\|\||(?<=[\d+]|off|closed|open) ?,(?= ?[A-Z]))/;

// The library refuses "PH" unless it has a country. Holidays are dropped, so any will do.
const ANYWHERE = {lat: 0, lon: 0, address: {country_code: 'us', state: 'New York'}};

function minutesOf(time: string): number {
    const [hours = 0, minutes = 0] = time.split(':').map(part => parseInt(part, 10));
    return hours * 60 + minutes;
}

function clockTime(minutes: number): string {
    return [Math.floor(minutes / 60) % 24, minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
}

function readDays(selectors: string): number[] {
    return selectors.split(/, ?/).flatMap(selector => {
        const [first = -1, last = first] = selector.split('-').map(day => DAYS.indexOf(day));
        return first < 0 ? [] : range(((last - first + 7) % 7) + 1).map(offset => (first + offset) % 7);
    });
}

function readSpan(text: string): Span | undefined {
    const [opens = 0, written = 0] = text.split('-').map(minutesOf);
    const closes = written <= opens ? written + DAY_MINUTES : written;
    // "9:00-5:00" and "11:00-10:00" are more likely a 12-hour clock than a place that closes at dawn.
    const mayBeAfternoon = written < opens && opens <= NOON && (/-[1-9]:/.test(text) || written > 6 * 60);
    return opens >= DAY_MINUTES || closes - opens > DAY_MINUTES || mayBeAfternoon ? undefined : [opens, closes];
}

/** Nobody writes a lunch only to cancel all of it with the next rule, as in "Mo-Fr 11:30-14:30; Mo-Su 17:00-22:00". */
function isLaterSitting(week: Span[][], daysBefore: number[], days: number[], spans: Span[]): boolean {
    const isOverFirst = ([, closes]: Span) => spans.every(([opens]) => closes <= opens);
    return daysBefore.length > 0 && isSubset(days, daysBefore) && days.every(day => week[day]?.every(isOverFirst));
}

/**
 * The spans that start on each weekday, or undefined when a rule doesn't fit a plain week. A span belongs to the day
 * on which it opens, so Saturday's rule doesn't cut Friday night short, as the library's reading does.
 */
function readWeek(text: string): Span[][] | undefined {
    const week: Span[][] = DAYS.map(() => []);
    const parts = text
        .replace(/ ?"[^"]*"/g, '')
        .replace('24/7', '00:00-24:00')
        .split(RULE_SEPARATOR);
    let days = range(DAYS.length);
    for (let index = 0; index < parts.length; index += 2) {
        const rule = parts[index]?.trim();
        if (!rule || SINGLE_DATE_RULE.test(rule)) {
            continue;
        }
        const match = WEEKLY_RULE.exec(rule);
        const spans = match?.[2]?.split(/, ?/).map(readSpan) ?? [];
        if (!match || !spans.every(span => span !== undefined)) {
            return undefined;
        }
        const separator = parts[index - 1];
        const daysBefore = days;
        // Times with no days, as in "Th 11:30-14:30; 17:00-20:45", go on with the days before them.
        days = match[1] ? readDays(match[1]) : days;
        const adds =
            !match[1] ||
            separator === '||' ||
            (spans.length > 0 && (separator === ',' || isLaterSitting(week, daysBefore, days, spans)));
        for (const day of days) {
            week[day] = adds ? [...(week[day] ?? []), ...spans] : spans;
        }
    }
    return week;
}

/** Lets the library respell "Mon–Fri 9am-5pm" in the standard way. Empty when it can't, or would have to guess. */
function respell(text: string): string {
    try {
        const hours = new OsmHours(
            text
                .replace(/[–—]/g, '-')
                .replace(/(12 ?)?midnight/gi, '12:00am')
                .replace(/(12 ?)?\bnoon/gi, '12:00pm'),
            ANYWHERE,
        );
        const guessed = hours.getStructuredWarnings().some(({type}) => type.startsWith('ambiguous'));
        return guessed ? '' : hours.prettifyValue();
    } catch {
        return '';
    }
}

function joinOverlaps(spans: Span[]): Span[] {
    const joined: Span[] = [];
    for (const [opens, closes] of spans.toSorted((a, b) => a[0] - b[0])) {
        const last = joined.at(-1);
        if (last && opens <= last[1] && closes - last[0] <= DAY_MINUTES) {
            last[1] = Math.max(last[1], closes);
        } else {
            joined.push([opens, closes]);
        }
    }
    return joined;
}

const weeks = new LRUCache<string, HoursRow[]>({
    max: 10_000,
    memoMethod: text =>
        (readWeek(text) ?? readWeek(respell(text)) ?? []).flatMap((spans, weekday) =>
            joinOverlaps(spans).map(([opens, closes]) => ({
                weekday,
                opens: clockTime(opens),
                closes: clockTime(closes),
            })),
        ),
});

/** The ordinary week in an `opening_hours` value. Empty, which means unknown, rather than wrong. */
export function readHours(text = ''): HoursRow[] {
    // Spreadsheets put each rule on a line of its own, or bars between them.
    const rules = text.trim().replace(/(?<![,;:\s-])\s*\n(?=\s*[a-z])|(?<!\|)\|(?!\|)/gi, ';');
    return weeks.memo(rules.replace(/\s+/g, ' '));
}
