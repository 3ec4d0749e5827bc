// Like luxon's default locale, this is set for the whole app. The server leaves it off.
let is24Hour = false;

export function set24HourClock(on: boolean): void {
    is24Hour = on;
}

/** The luxon format for a time that always shows its minutes. */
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

/** The server writes times on the 12-hour clock. This converts such a time to the reader's clock format. */
export function timeOnReadersClock(time: string): string {
    if (!is24Hour) {
        return time;
    }
    return time.replace(TIME, (_time, hour = '12', minute = '0', half = 'P') =>
        formatMinuteOfDay(((Number(hour) % 12) + (half === 'P' ? 12 : 0)) * 60 + Number(minute)),
    );
}

const ANY_TIME = `(?:${TIME.source}|midnight)`;
/** Matches the times that `formatMealDate`, `formatMove` and (after a notice's title) `formatMealTime` write. */
const OUR_PHRASES = [
    String.raw`\b[A-Z][a-z]{2}, [A-Z][a-z]{2} \d\d?, ${ANY_TIME}`,
    String.raw`move[ds] it from ${ANY_TIME} to ${ANY_TIME}`,
    String.raw` · (?:Today|Tonight|Tomorrow \(\w{3}\)), ${ANY_TIME}$`,
];
// A quote runs to the last closing mark, because a note may contain quotes of its own.
const QUOTE_OR_PHRASE = new RegExp(['“[^]*”', ...OUR_PHRASES].join('|'), 'g');

/** Converts the times in a system line or a notice. Names, titles and notes stay as they were typed. */
export function onReadersClock(sentence: string): string {
    return sentence.replace(QUOTE_OR_PHRASE, found => (found.startsWith('“') ? found : timeOnReadersClock(found)));
}
