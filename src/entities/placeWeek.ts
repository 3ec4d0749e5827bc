import {describeWeek, type DayHours, type Place} from '@sevenish/contract';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The week from the place's today, which moves on by itself in a place that was loaded days ago. */
export function weekFromToday({hours, today}: Pick<Place, 'hours' | 'today'>, now: Date): DayHours[] {
    const week = describeWeek(hours);
    const daysPassed = Math.max(0, Math.floor((now.getTime() - Date.parse(today.endsAt)) / DAY_MS) + 1);
    const weekday = (today.weekday + daysPassed) % week.length;
    return [...week.slice(weekday), ...week.slice(0, weekday)];
}
