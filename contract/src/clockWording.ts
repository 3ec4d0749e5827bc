// Like luxon's default locale, this is set for the whole app. The server leaves it off.
let is24Hour = false;

export function set24HourClock(on: boolean): void {
    is24Hour = on;
}

/** A time that always has its minutes, in luxon's tokens. */
export const clockFormat = (): string => (is24Hour ? 'HH:mm' : 'h:mm a');

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "6 PM", "6:30 PM", "noon" or "midnight". On the 24-hour clock, "18:00" or "midnight". */
export function formatMinuteOfDay(minutes: number): string {
    const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
    if (minutes === 0) {
        return 'midnight';
    }
    if (is24Hour) {
        return `${twoDigits(hour)}:${twoDigits(minute)}`;
    }
    if (hour === 12 && minute === 0) {
        return 'noon';
    }
    return `${hour % 12 || 12}${minute ? `:${twoDigits(minute)}` : ''} ${hour < 12 ? 'AM' : 'PM'}`;
}

const TIME = /(\d\d?)(?::(\d\d))? ([AP])M|noon/g;

/** The server words times on the 12-hour clock. This puts one on the reader's. */
export function timeOnReadersClock(time: string): string {
    if (!is24Hour) {
        return time;
    }
    return time.replace(TIME, (_time, hour = '12', minute = '0', half = 'P') =>
        formatMinuteOfDay(((Number(hour) % 12) + (half === 'P' ? 12 : 0)) * 60 + Number(minute)),
    );
}

const ANY_TIME = `(?:${TIME.source}|midnight)`;
/** What `formatMealDate` and `formatMove` write, and `formatMealTime` after a notice's title. */
const OUR_PHRASES = [
    String.raw`\b[A-Z][a-z]{2}, [A-Z][a-z]{2} \d\d?, ${ANY_TIME}`,
    String.raw`move[ds] it from ${ANY_TIME} to ${ANY_TIME}`,
    String.raw` · (?:Today|Tonight|Tomorrow \(\w{3}\)), ${ANY_TIME}$`,
];
// To the last closing mark, since a note may hold quotes of its own.
const QUOTE_OR_PHRASE = new RegExp(['“[^]*”', ...OUR_PHRASES].join('|'), 'g');

/** The same for a thread's line or a notice. The names, titles and notes in it stay as they were typed. */
export function onReadersClock(sentence: string): string {
    return sentence.replace(QUOTE_OR_PHRASE, found => (found.startsWith('“') ? found : timeOnReadersClock(found)));
}
