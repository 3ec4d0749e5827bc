import {createRequire} from 'node:module';
import {MAX_HOURS_ROWS, MAX_HOURS_RULES, type Hours, type HoursRow} from '@sevenish/contract';
import {memoize, once} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type OsmHours from 'opening_hours';
import {meaningOf} from './hoursMeaning';
import {readWrittenRules} from './hoursSyntax';

const UNKNOWN: Hours = {hours: [], hoursRules: []};
const MAX_LENGTH = 1_000;

// The library refuses "PH" and "SH" unless it knows a region's. It only respells here, so any such region will do.
const ANYWHERE = {lat: 0, lon: 0, address: {country_code: 'de', state: 'Bayern'}};
const MONTH_NAME = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)\b/gi;

const loadLibrary = once(() => createRequire(import.meta.url)('opening_hours') as typeof OsmHours);

/** Lets the library respell "Mon–Fri 9am-5pm" in the standard way. Empty when it can't, or would have to guess. */
function respell(text: string): string {
    const Library = loadLibrary();
    try {
        const hours = new Library(
            text
                .replace(/[–—]/g, '-')
                .replace(MONTH_NAME, '$1')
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

const sharedRow = memoize((row: HoursRow) => row, {getCacheKey: row => `${row.weekday}${row.opens}${row.closes}`});

const remembered = new LRUCache<string, Hours>({
    max: 10_000,
    memoMethod(value) {
        // Spreadsheets put each rule on a line of its own, or bars between them.
        const text = value
            .trim()
            .replace(/(?<![,;:\s-])\s*\n(?=\s*[a-z])|(?<!\|)\|(?!\|)/gi, ';')
            .replace(/\s+/g, ' ');
        const read = meaningOf(readWrittenRules(text) ?? readWrittenRules(respell(text)) ?? []);
        return read && read.hours.length <= MAX_HOURS_ROWS && read.hoursRules.length <= MAX_HOURS_RULES
            ? {...read, hours: read.hours.map(row => sharedRow(row))}
            : UNKNOWN;
    },
});

/** What an `opening_hours` value says. Empty, which means unknown, rather than wrong. */
export function readHours(text = ''): Hours {
    // A copy is remembered, since the text is a slice that would keep its whole chunk of the file in memory.
    return text && text.length <= MAX_LENGTH
        ? (remembered.get(text) ?? remembered.memo(structuredClone(text)))
        : UNKNOWN;
}

/** A `happy_hours` value, in the same notation. Only its ordinary week is kept. */
export function readHappyHours(text?: string): HoursRow[] {
    return readHours(text).hours;
}
