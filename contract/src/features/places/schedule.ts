import {MINUTES_PER_DAY, MINUTES_PER_WEEK, type WeekSpan} from './hours';
import {hoursOn, type DatedHours, type Sitting} from './hoursRules';
import {dayOfMinute, localMinuteAt, minuteOfWeek, steadyUntil} from './placeClock';

// Every yearly date, even Easter, recurs within this many days.
const DAYS_IN_SIGHT = 400;

/** When a place is open. The functions that take one work with time zones, so only the server calls them. */
export interface Schedule {
    timeZone: string;
    /** The open minutes of a place whose every week is the same. */
    spans: readonly WeekSpan[];
    /** Takes the place of `spans`. */
    dated?: DatedHours;
    happySpans?: readonly WeekSpan[];
    closedForGood?: boolean;
}

/** In local minutes. */
function sittingsOn(dated: DatedHours, day: number): Sitting[] {
    const midnight = day * MINUTES_PER_DAY;
    return hoursOn(dated, day).sittings.map(each => ({
        ...each,
        start: midnight + each.start,
        end: midnight + each.end,
    }));
}

/** The sittings that start on the day of `local` or the day before. */
export function sittingsRound({dated}: Schedule, local: number): Sitting[] {
    return dated ? [-1, 0].flatMap(days => sittingsOn(dated, dayOfMinute(local) + days)) : [];
}

export function isOpenIn(schedule: Schedule, minute: number): boolean {
    return isOpenAtLocal(schedule, localMinuteAt(schedule.timeZone, minute));
}

export function isOpenAtLocal(schedule: Schedule, local: number): boolean {
    if (schedule.dated) {
        return sittingsRound(schedule, local).some(({start, end}) => start <= local && local < end);
    }
    const ofWeek = minuteOfWeek(local);
    return schedule.spans.some(([start, end]) => start <= ofWeek && ofWeek < end);
}

function nextWeeklyEdge(spans: readonly WeekSpan[], local: number, isOpen: boolean): number {
    const [first] = spans;
    if (!first || first[1] - first[0] === MINUTES_PER_WEEK) {
        return Infinity;
    }
    const ofWeek = minuteOfWeek(local);
    const edge = spans.find(([, end]) => end > ofWeek)?.[isOpen ? 1 : 0] ?? first[0] + MINUTES_PER_WEEK;
    return local + edge - ofWeek;
}

function nextDatedEdge(dated: DatedHours, local: number, isOpen: boolean): number {
    const today = dayOfMinute(local);
    let edge = isOpen ? local : Infinity;
    for (let day = today - 1; day <= today + DAYS_IN_SIGHT; day++) {
        for (const {start, end} of sittingsOn(dated, day)) {
            if (isOpen && start <= edge) {
                edge = Math.max(edge, end);
            } else if (!isOpen && start > local) {
                edge = Math.min(edge, start);
            }
        }
        if (edge < (day + 1) * MINUTES_PER_DAY) {
            return edge;
        }
    }
    return Infinity;
}

/** The minute at which the place next opens or closes. Infinity if that is not in sight. */
export function nextChange(schedule: Schedule, from: number): number {
    const {timeZone, spans, dated} = schedule;
    const wasOpen = isOpenIn(schedule, from);
    let minute = from;
    do {
        const local = localMinuteAt(timeZone, minute);
        const edge = dated ? nextDatedEdge(dated, local, wasOpen) : nextWeeklyEdge(spans, local, wasOpen);
        if (edge === Infinity) {
            return Infinity;
        }
        minute = steadyUntil(timeZone, minute, minute + edge - local);
    } while (isOpenIn(schedule, minute) === wasOpen);
    return minute;
}
