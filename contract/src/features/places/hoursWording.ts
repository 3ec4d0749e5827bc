import {minuteOfDay, type HoursRow} from './hours';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;

/** "6 PM", "6:30 PM", "noon" or "midnight". */
export function formatMinuteOfDay(minutes: number): string {
    const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
    if (minute === 0 && hour % 12 === 0) {
        return hour === 0 ? 'midnight' : 'noon';
    }
    return `${hour % 12 || 12}${minute ? `:${String(minute).padStart(2, '0')}` : ''} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The same for an HH:mm time. */
export function formatClockTime(time: string): string {
    return formatMinuteOfDay(minuteOfDay(time));
}

export function formatHoursRow({opens, closes}: Pick<HoursRow, 'opens' | 'closes'>): string {
    if (opens !== closes) {
        return `${formatClockTime(opens)} – ${formatClockTime(closes)}`;
    }
    return opens === '00:00' ? 'Open 24 hours' : `24 hours from ${formatClockTime(opens)}`;
}

export interface DayHours {
    weekday: number;
    name: string;
    /** Such as "6 PM – 2 AM". Empty on a closed day. */
    spans: string[];
}

/** Sunday to Saturday. */
export function describeWeek(hours: readonly HoursRow[]): DayHours[] {
    return WEEKDAY_NAMES.map((name, weekday) => ({
        weekday,
        name,
        spans: hours
            .filter(row => row.weekday === weekday)
            .sort((a, b) => minuteOfDay(a.opens) - minuteOfDay(b.opens))
            .map(formatHoursRow),
    }));
}
