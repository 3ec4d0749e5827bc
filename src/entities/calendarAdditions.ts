import {minBy} from 'es-toolkit';
import type {CalendarEntry} from '../definitions/Calendar';

const HALF_A_WEEK_MS = 3.5 * 24 * 3_600_000;

/** A plan, or a post on one of its dates, as it is now. */
export interface Outing {
    kind: 'plan' | 'post';
    id: string;
    /** Where a banner about it leads. */
    link: string;
    weekly?: boolean;
    entry: CalendarEntry;
}

/** An outing as this app last wrote it to the calendar. */
export interface CalendarAddition extends Outing {
    entryId: string;
    /** The person has been told that it is off, and that its entry could not be removed. */
    warned?: boolean;
}

export function isComing({entry}: CalendarAddition): boolean {
    return Date.parse(entry.endsAt) > Date.now();
}

const shiftTo = ({entry}: CalendarAddition, startsAt: string) =>
    Math.abs(Date.parse(entry.startsAt) - Date.parse(startsAt));

/** A weekly post has an entry for each week, so each stands only for a start that is near its own. */
export function canMoveTo(made: CalendarAddition, startsAt: string, weekly?: boolean): boolean {
    return !(weekly || made.weekly) || shiftTo(made, startsAt) <= HALF_A_WEEK_MS;
}

/** The entry that was made for this outing, which may have moved since. */
export function additionFor(
    additions: CalendarAddition[],
    {id, weekly, entry: {startsAt}}: Outing,
): CalendarAddition | undefined {
    // One that is over is the person's record of an evening, even if the place uses its post again.
    const canFollow = (made: CalendarAddition) => isComing(made) && canMoveTo(made, startsAt, weekly);
    return minBy(
        additions.filter(made => made.id === id && (shiftTo(made, startsAt) === 0 || canFollow(made))),
        made => shiftTo(made, startsAt),
    );
}
