import {weekSpans, type Hours, type HoursRow, type Point, type Schedule, type WeekSpan} from '@sevenish/contract';
import {LRUCache} from 'lru-cache';
import {holidayCountryAt, holidaysOf} from './holidays';

export interface ScheduledPlace extends Hours, Point {
    timeZone: string;
    happyHours: HoursRow[];
    closedForGood: boolean;
}

/** A schedule with a country in place of its holidays, so that it can be stored as JSON. */
type StoredSchedule = Omit<Schedule, 'dated'> & {dated?: Hours & {country: string | null}};

function storedScheduleOf(place: ScheduledPlace): StoredSchedule {
    const {timeZone, hours, hoursRules, happyHours, closedForGood} = place;
    if (closedForGood) {
        return {timeZone, spans: [], closedForGood};
    }
    const happy = happyHours.length > 0 && {happySpans: weekSpans(happyHours)};
    if (hoursRules.length === 0) {
        return {timeZone, spans: weekSpans(hours), ...happy};
    }
    const country = hoursRules.some(rule => rule.holidays) ? holidayCountryAt(place) : null;
    return {timeZone, spans: [], dated: {hours, hoursRules, country}, ...happy};
}

function withHolidays({dated, ...rest}: StoredSchedule): Schedule {
    return dated ? {...rest, dated: {...dated, holidayOn: holidaysOf(dated.country, rest.timeZone)}} : rest;
}

export function scheduleOf(place: ScheduledPlace): Schedule {
    return withHolidays(storedScheduleOf(place));
}

/** The zone and the spans in one list, as most places have no more. The rest follows as one object. */
export function writeSchedule(place: ScheduledPlace): string {
    const {timeZone, spans, ...rest} = storedScheduleOf(place);
    return JSON.stringify([timeZone, ...spans, ...(Object.keys(rest).length > 0 ? [rest] : [])]);
}

function parseSchedule(text: string): Schedule {
    const [timeZone, ...spans] = JSON.parse(text) as [string, ...WeekSpan[]];
    return text.endsWith('}]') ? withHolidays({...(spans.pop() as object), timeZone, spans}) : {timeZone, spans};
}

const schedules = new LRUCache<string, Schedule>({max: 50_000, memoMethod: parseSchedule});

export const readSchedule = (text: string): Schedule => schedules.memo(text);
