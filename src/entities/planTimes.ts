import {defaultTitle, localStartOf, offersTimes, type MealStart, type MealTime, type Plan} from '@sevenish/contract';
import {capitalize} from 'es-toolkit';
import {DateTime} from 'luxon';

const DINNER_HOUR = 19;
const LATEST_USUAL_HOUR = 21;
const NOTICE_MINUTES = {now: 15, tonight: 40};
const SHORTCUTS = ['Now', 'Tonight', 'Tomorrow'] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

/** The form stores the shortcut instead of a time, since the time zone is unknown until a place is chosen. */
export type TimeChoice = MealTime | Shortcut | 'Next dinner';

export function toMealTime(local: DateTime): MealTime {
    return {date: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm')};
}

export const toLocalText = ({date, time}: MealTime): string => `${date}T${time}`;

export function toInstant(when: MealTime, timeZone: string): string {
    return DateTime.fromISO(toLocalText(when), {zone: timeZone}).toJSDate().toISOString();
}

function roundUp(moment: DateTime, minutes: number): DateTime {
    return moment.startOf('hour').plus({minutes: Math.ceil(moment.minute / minutes) * minutes});
}

function momentOf(word: Exclude<TimeChoice, MealTime>, now: DateTime): DateTime {
    const dinner = now.startOf('day').set({hour: DINNER_HOUR});
    const tonight = DateTime.max(dinner, roundUp(now.plus({minutes: NOTICE_MINUTES.tonight}), 30));
    const tomorrow = dinner.plus({days: 1});
    return {
        Now: roundUp(now.plus({minutes: NOTICE_MINUTES.now}), 5),
        Tonight: tonight,
        Tomorrow: tomorrow,
        'Next dinner': tonight <= dinner.set({hour: LATEST_USUAL_HOUR}) ? tonight : tomorrow,
    }[word];
}

/** Both moments are on the place's clock. Only Now moves on while the form is open. */
export function resolveTime(choice: TimeChoice, chosenAt: DateTime, now = chosenAt): MealTime {
    return typeof choice === 'string' ? toMealTime(momentOf(choice, choice === 'Now' ? now : chosenAt)) : choice;
}

/** Late in the evening there is no Tonight left. */
export function shortcutsAt(now: DateTime): Shortcut[] {
    return SHORTCUTS.filter(word => word !== 'Tonight' || momentOf(word, now).hasSame(now, 'day'));
}

export function anHourAfter(when: MealTime): MealTime {
    return toMealTime(DateTime.fromISO(toLocalText(when), {zone: 'utc'}).plus({hours: 1}));
}

/** The next meal at the same weekday and time that leaves room for a vote, on a day with none `planned`. */
export function nextLike(last: MealStart, now: DateTime, planned: MealStart[] = []): MealTime {
    const meal = localStartOf(last).setZone(now.zone, {keepLocalTime: true});
    const {weeks} = now.plus({minutes: NOTICE_MINUTES.tonight}).diff(meal, 'weeks');
    const takenDays = planned.map(start => localStartOf(start).toISODate());
    let next = meal.plus({weeks: Math.max(Math.ceil(weeks), 0)});
    while (takenDays.includes(next.toISODate())) {
        next = next.plus({weeks: 1});
    }
    return toMealTime(next);
}

/** The times at which the plan may take place. */
export const startsOf = (plan: Plan): Pick<Plan, 'startsAt' | 'utcOffset'>[] =>
    offersTimes(plan) ? plan.times : [plan];

export function mealTimesOf(plan: Plan): MealTime[] {
    return startsOf(plan).map(start => toMealTime(localStartOf(start)));
}

/** "Friday dinner", "Dinner" while the day is to be chosen, or "Book club dinner" for that crew. */
export function suggestedTitle(times: MealTime[], crewName?: string): string {
    const first = times[0]!;
    const title = defaultTitle({startsAt: toInstant(first, 'utc'), utcOffset: 0});
    const meal = title.split(' ').at(-1)!;
    if (crewName) {
        return crewName.toLowerCase().includes(meal) ? crewName : `${crewName} ${meal}`;
    }
    return times.every(({date}) => date === first.date) ? title : capitalize(meal);
}
