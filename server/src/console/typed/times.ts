import {MINUTES_PER_DAY, type HoursRow} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {Duration} from 'luxon';
import {unreadable} from './values';

const NOON = MINUTES_PER_DAY / 2;
const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)?(?:h|([ap])\.?(?:m\.?)?)?$/;

/** The minutes of the day that a typed time may mean, the literal reading first. */
export interface TypedTime {
    text: string;
    readings: [number] | [number, number];
    on24HourClock: boolean;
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
        return {text, readings: [(literal % NOON) + (half === 'p' ? NOON : 0)], on24HourClock: false};
    }
    return hour > 12 || digits.startsWith('0')
        ? {text, readings: [literal % MINUTES_PER_DAY], on24HourClock: true}
        : {text, readings: [literal, (literal + NOON) % MINUTES_PER_DAY], on24HourClock: false};
}

function readingsBeside({readings}: TypedTime, role: 'start' | 'end', other?: TypedTime): number[] {
    if (readings.length === 1 || other?.readings.length !== 1) {
        return readings;
    }
    if (other.on24HourClock) {
        return [readings[0]];
    }
    const [known] = other.readings;
    if (role === 'start') {
        const earlier = readings.filter(minute => minute < known);
        return earlier.length > 0 ? [Math.max(...earlier)] : readings;
    }
    const later = readings.filter(minute => minute > known);
    return later.length > 0 ? later : [Math.min(...readings)];
}

/** Gives HH:mm. The span's other end can tell morning from evening, as in "5–10 PM" or "11:00–22:00". */
export function settleTime(time: TypedTime, role: 'start' | 'end', other?: TypedTime): string {
    const [minutes, ...rivals] = readingsBeside(time, role, other);
    if (rivals.length > 0) {
        throw unreadable(`“${time.text.trim()}” could be morning or evening. Add AM or PM.`);
    }
    return Duration.fromObject({minutes}).toFormat('hh:mm');
}

type Span = Omit<HoursRow, 'weekday'>;

function readSpan(text: string): Span {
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

/** One day's hours, such as "11:30-2:30pm, 5pm to midnight", "24 hours" or "closed". */
export function readDayHours(typed: string): Span[] {
    const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
    if (/^(closed|off|\p{Dash})?$/u.test(text)) {
        return [];
    }
    return compact(text.split(/[,;&]| and | \/ /).map(span => span.trim())).map(readSpan);
}
