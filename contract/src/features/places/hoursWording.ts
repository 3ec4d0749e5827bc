import {formatMinuteOfDay} from '../../clockWording';
import {minuteOfDay} from './hours';
import type {Span} from './hoursRules';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;

/** Formats an HH:mm time for display. */
export function formatClockTime(time: string): string {
    return formatMinuteOfDay(minuteOfDay(time));
}

export function formatHoursRow({opens, closes}: Span): string {
    if (closes === null) {
        return `from ${formatClockTime(opens)}`;
    }
    if (opens !== closes) {
        return `${formatClockTime(opens)} – ${formatClockTime(closes)}`;
    }
    return opens === '00:00' ? 'Open 24 hours' : `24 hours from ${formatClockTime(opens)}`;
}

/** Like `formatHoursRow`, with a single AM or PM if both ends share it: "4 – 10 PM". */
export function formatSpanBriefly(span: Span): string {
    const text = formatHoursRow(span);
    return span.closes && span.opens < span.closes ? text.replace(/ ([AP]M)(?= – .* \1$)/, '') : text;
}

interface DayHours {
    weekday: number;
    name: string;
    /** Such as "6 PM – 2 AM". Empty on a closed day. */
    spans: string[];
}

export type WeekRows = readonly (Span & {weekday: number})[];

/** Sunday to Saturday. */
export function describeWeek(hours: WeekRows, format = formatHoursRow): DayHours[] {
    return WEEKDAY_NAMES.map((name, weekday) => ({
        weekday,
        name,
        spans: hours
            .filter(row => row.weekday === weekday)
            .sort((a, b) => minuteOfDay(a.opens) - minuteOfDay(b.opens))
            .map(format),
    }));
}

export type HoursLine = Omit<DayHours, 'weekday'>;

/** One line for days in a row that have the same hours: "Saturday and Sunday", "Monday to Thursday". */
export function foldDays(days: readonly HoursLine[]): HoursLine[] {
    const runs: {names: string[]; spans: string[]}[] = [];
    for (const {name, spans} of days) {
        const run = runs[runs.length - 1];
        if (run?.spans.join() === spans.join()) {
            run.names.push(name);
        } else {
            runs.push({names: [name], spans});
        }
    }
    return runs.map(({names, spans}) => {
        const name = names.length > 2 ? `${names[0]} to ${names[names.length - 1]}` : names.join(' and ');
        return {name: names.length === WEEKDAY_NAMES.length ? 'Every day' : name, spans};
    });
}

/** The week's lines, starting on Monday. */
export function foldWeek(hours: WeekRows): HoursLine[] {
    const [sunday, ...otherDays] = describeWeek(hours, formatSpanBriefly);
    return foldDays([...otherDays, sunday!]);
}
