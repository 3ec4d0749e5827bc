import {minuteOfDay, type MealTime, type PlanForm} from '@sevenish/contract';
import {DateTime} from 'luxon';

const DINNER_HOUR = 19;
const LEAST_NOTICE = {hours: 1};
const USUAL_MINUTES_BEFORE = 30;
const LUNCH_MINUTES = {from: 11 * 60, until: 16 * 60};
const BREAKFAST_FROM_MINUTE = 5 * 60;

function mealAt(time: string): string {
    const minute = minuteOfDay(time);
    if (minute < BREAKFAST_FROM_MINUTE || minute >= LUNCH_MINUTES.until) {
        return 'dinner';
    }
    return minute < LUNCH_MINUTES.from ? 'breakfast' : 'lunch';
}

/** "Friday dinner". */
export function suggestedTitle({date, time}: MealTime): string {
    return `${DateTime.fromISO(date, {zone: 'utc'}).toFormat('cccc')} ${mealAt(time)}`;
}

export function toMealTime(local: DateTime): MealTime {
    return {date: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm')};
}

/** The next 7 PM that is at least an hour away. */
export function nextDinner(now: DateTime): MealTime {
    const tonight = now.startOf('day').set({hour: DINNER_HOUR});
    return toMealTime(tonight >= now.plus(LEAST_NOTICE) ? tonight : tonight.plus({days: 1}));
}

export function blankPlan(placeIds: string[]): PlanForm {
    const when = nextDinner(DateTime.now());
    return {
        ...when,
        title: suggestedTitle(when),
        closesMinutesBefore: USUAL_MINUTES_BEFORE,
        restaurantIds: placeIds,
        friendIds: [],
        withGuestLink: false,
    };
}
