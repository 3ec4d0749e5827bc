import {areHoursUnknown, isHappyHour, isOpenAt, isOpenLate, type Schedule} from '@sevenish/contract';
import {memoize} from 'es-toolkit';
import {readSchedule} from '../places';
import {filterBy, type Filter} from './filters';

function hoursFilter(test: (schedule: Schedule, at: Date) => boolean): (at: Date) => Filter {
    return at => {
        // Places with the same hours share one schedule.
        const testOnce = memoize((schedule: Schedule) => test(schedule, at));
        return filterBy(place => testOnce((place.hours ??= readSchedule(place.schedule))));
    };
}

export const openAtFilter = hoursFilter(isOpenAt);
export const openLateFilter = hoursFilter(isOpenLate);
export const happyHourFilter = hoursFilter(isHappyHour);
export const unknownHoursFilter = hoursFilter(areHoursUnknown);
