import {MINUTES_PER_DAY, type HoursRow, type Span} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {Duration} from 'luxon';
import {unreadable} from './values';

const NOON = MINUTES_PER_DAY / 2;
const ONE_AM = 60;
const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)?(?:h|([ap])\.?(?:m\.?)?)?$/;

const SPAN_SEPARATOR = /[,;&+|]| and |\/(?!7$)|(?<=(?:\p{Dash}|to) ?\d[\d:.h]{0,7} ?(?:[ap]\.?m?\.?)?) (?=\d)/u;

const OPEN_END =
    /^(from )?(noon|midnight|[\d:.h]+ ?(?:[ap]\.?m?\.?)?)( onwards?| ?(?:\p{Dash}|to|until|till?) ?(?:late|close|closing))?$/u;

type Role = 'start' | 'end';

const twinOf = (minute: number) => (minute + NOON) % MINUTES_PER_DAY;
/** As an end time, midnight to 1 AM counts as the end of the day. */
const asEnd = (minute: number) => (minute < ONE_AM ? minute + MINUTES_PER_DAY : minute);

/** The minutes of the day that a typed time may mean, the literal reading first. */
interface TypedTime {
    text: string;
    readings: [number] | [number, number];
    /** Undefined for a time such as "7:30", which fits both. */
    clock?: 12 | 24;
    /** Typed as 12 AM or 12 PM. */
    isTwelveSharp?: boolean;
}

export function readTime(text: string): TypedTime {
    const squeezed = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
    const spelled = squeezed.replace(/^(12)?(noon|midday)$/, '12pm').replace(/^(12)?midnight$/, '12am');
    const [, digits, minutes = '0', half] = TIME.exec(spelled) ?? [];
    const hour = Number(digits);
    const literal = hour * 60 + Number(minutes);
    if (!digits || literal > MINUTES_PER_DAY || (half === 'a' && hour > 12) || (half === 'p' && hour % 24 === 0)) {
        throw unreadable('Enter a time such as 6:30 PM or 18:30.');
    }
    if (half) {
        const readings: [number] = [(literal % NOON) + (half === 'p' ? NOON : 0)];
        return {text, readings, clock: 12, isTwelveSharp: literal === NOON && spelled === squeezed};
    }
    return hour > 12 || digits.startsWith('0')
        ? {text, readings: [literal % MINUTES_PER_DAY], clock: 24}
        : {text, readings: [literal, twinOf(literal)]};
}

/** Handles spans that mix the 12-hour and 24-hour clocks, such as "17:00–10:30" and "05:00–10 PM". */
function readingsAcrossClocks({readings: [literal], clock}: TypedTime, role: Role, known: number): number[] {
    const twin = twinOf(literal);
    const twinFits = role === 'start' ? clock === 24 && twin < known : literal < known && asEnd(twin) > known;
    return twinFits && literal >= ONE_AM && literal < NOON + ONE_AM ? [literal, twin] : [literal];
}

function readingsBeside(time: TypedTime, role: Role, other?: TypedTime): number[] {
    const {readings, clock} = time;
    if (!other?.clock || clock === 12 || clock === other.clock) {
        return readings;
    }
    const [known] = other.readings;
    if (clock === 24 || other.clock === 24) {
        return readingsAcrossClocks(time, role, known);
    }
    if (role === 'start') {
        const earlier = readings.filter(minute => minute < known);
        return earlier.length > 0 ? [Math.max(...earlier)] : readings;
    }
    const later = readings.filter(minute => asEnd(minute) > known);
    return later.length > 0 ? later : [Math.min(...readings)];
}

/** People write "5pm–12pm" for an evening, and "12am–10pm" for a day that starts at noon. */
function mayMixUpTwelves({isTwelveSharp, readings: [minute]}: TypedTime, role: Role, other?: TypedTime): boolean {
    const isOddEnd = minute === (role === 'end' ? NOON : 0);
    return Boolean(isTwelveSharp && isOddEnd && other?.readings.some(reading => reading > NOON));
}

/** Returns HH:mm. The span's other end can decide between AM and PM, as in "5–10 PM" or "11:00–22:00". */
export function settleTime(time: TypedTime, role: Role, other?: TypedTime): string {
    if (mayMixUpTwelves(time, role, other)) {
        throw unreadable(`“${time.text.trim()}” could be noon or midnight. Write “noon” or “midnight”.`);
    }
    const [minutes, ...rivals] = readingsBeside(time, role, other);
    if (rivals.length > 0) {
        throw unreadable(`“${time.text.trim()}” could be morning or evening. Add AM or PM.`);
    }
    return Duration.fromObject({minutes}).toFormat('hh:mm');
}

type ClosingSpan = Omit<HoursRow, 'weekday'>;

function readSpan(text: string): ClosingSpan {
    const allDay = /^(?:open )?(?:24 ?(?:h|hrs|hours)|24\/7|all day)(?: from (.+))?$/.exec(text);
    if (allDay) {
        const opens = settleTime(readTime(allDay[1] ?? 'midnight'), 'start');
        return {opens, closes: opens};
    }
    const [from, to, ...rest] = text.replace(/^from/, '').split(/\p{Dash}+|to|until|till?/u);
    if (!from || !to || rest.length > 0) {
        throw unreadable('Enter hours such as 11:30 AM – 10 PM, or “closed”. Put a comma between two sets.');
    }
    const [start, end] = [readTime(from), readTime(to)];
    return {opens: settleTime(start, 'start', end), closes: settleTime(end, 'end', start)};
}

function spansIn(typed: string): string[] {
    const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
    return /^(closed|off|none|\p{Dash})?\.?$/u.test(text)
        ? []
        : compact(text.split(SPAN_SEPARATOR).map(span => span.trim()));
}

/** One day's hours, such as "11:30-2:30pm, 5pm to midnight", "24 hours" or "closed". */
export function readDayHours(typed: string): ClosingSpan[] {
    return spansIn(typed).map(readSpan);
}

/** Like `readDayHours`, but also accepts open ends: "from 5pm", "5pm till late", "17:00+". */
export function readDaySpans(typed: string): Span[] {
    return spansIn(typed.replace(/\+$/, ' onwards')).map(text => {
        const [, from, time = '', open] = OPEN_END.exec(text) ?? [];
        return from || open ? {opens: settleTime(readTime(time), 'start'), closes: null} : readSpan(text);
    });
}
