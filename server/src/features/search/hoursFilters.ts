import {areHoursUnknown, isHappyHour, isOpenAt, isOpenLate, type Schedule} from '@sevenish/contract';
import {readSchedule} from '../places';
import {where, type Filter} from './filters';

function hoursFilter(test: (schedule: Schedule, at: Date) => boolean): (at: Date) => Filter {
    return at => where(place => test((place.hours ??= readSchedule(place.schedule)), at));
}

export const openAtFilter = hoursFilter(isOpenAt);
export const openLateFilter = hoursFilter(isOpenLate);
export const happyHourFilter = hoursFilter(isHappyHour);
export const unknownHoursFilter = hoursFilter(areHoursUnknown);
