import {isEqual, uniq} from 'es-toolkit';
import {DateTime, IANAZone} from 'luxon';
import {useState} from 'react';
import {resolveTime, shortcutsAt, toInstant, type Shortcut, type TimeChoice} from '../../entities/planTimes';
import {useMinute} from '../time/useMinute';

/** A form's choices of time, read on the place's clock. Hermes refuses some zones, and `standIn` is then used. */
export function useMealTimes(choices: TimeChoice[], placeZone: string, standIn = 'system') {
    const timeZone = IANAZone.create(placeZone).isValid ? placeZone : standIn;
    const minute = useMinute();
    const [chosenMinute, setChosenMinute] = useState(minute);
    const now = DateTime.fromJSDate(minute, {zone: timeZone});
    const chosenAt = DateTime.fromJSDate(chosenMinute, {zone: timeZone});
    const times = choices.map(choice => resolveTime(choice, chosenAt, now));
    const instants = uniq(times.map(when => toInstant(when, timeZone)));

    // At midnight a chosen time stays, and the word for it changes.
    const wordsAt = chosenAt.hasSame(now, 'day') ? chosenAt : now;
    const namesTheTime = (word: Shortcut) => isEqual(resolveTime(word, wordsAt, now), times[0]);
    const shortcuts = shortcutsAt(now);
    return {
        now,
        times,
        instants,
        shortcuts,
        chosenShortcut: shortcuts.find(namesTheTime),
        /** Call it as a shortcut is tapped, since the form may have been open for hours. */
        readWordsAnew: () => setChosenMinute(minute),
    };
}

export type MealTimes = ReturnType<typeof useMealTimes>;
