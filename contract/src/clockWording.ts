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

const TIME = String.raw`(\d\d?)(?::(\d\d))? ([AP])M|noon`;
// Only where our own sentences put a time, so that "Cafe 7 AM" and a title in quotes stay as they were written.
const TIME_IN_SENTENCE = new RegExp(
    String.raw`“[^”]*”|(?<=^|, |\bfrom |\bto )(?:${TIME})(?=$|[.,]| (?:to|and|or) )`,
    'g',
);

/** The server words times on the 12-hour clock. This puts such a time, or a sentence of ours, on the reader's. */
export function onReadersClock(words: string): string {
    if (!is24Hour) {
        return words;
    }
    return words.replace(TIME_IN_SENTENCE, (whole, hour?: string, minute?: string, half?: string) => {
        const hourOfDay = (Number(hour ?? 12) % 12) + (half === 'A' ? 0 : 12);
        return whole.startsWith('“') ? whole : formatMinuteOfDay(hourOfDay * 60 + Number(minute ?? 0));
    });
}
