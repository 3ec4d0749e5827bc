import {uniq} from 'es-toolkit';
import {DateTime} from 'luxon';
import {useState} from 'react';
import {resolveTime, shortcutsAt, toInstant, type TimeChoice} from '../../entities/planTimes';
import {useMinute} from '../time/useMinute';

/** A form's choices of time, read on the place's clock. */
export function useMealTimes(choices: TimeChoice[], timeZone: string) {
    const minute = useMinute();
    const [firstMinute] = useState(minute);
    const now = DateTime.fromJSDate(minute, {zone: timeZone});
    const openedAt = DateTime.fromJSDate(firstMinute, {zone: timeZone});
    const resolve = (choice: TimeChoice) => resolveTime(choice, openedAt, now);
    const times = choices.map(resolve);
    const instants = uniq(times.map(when => toInstant(when, timeZone)));
    return {now, times, instants, resolve, shortcuts: shortcutsAt(openedAt)};
}

export type MealTimes = ReturnType<typeof useMealTimes>;
