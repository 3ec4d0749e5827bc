import {minBy} from 'es-toolkit';
import type {CalendarEntry} from '../../definitions/Calendar';

const HALF_A_WEEK_MS = 3.5 * 24 * 3_600_000;

/** A plan, or a post on one of its dates, as it is now. */
export interface Outing {
    id: string;
    weekly?: boolean;
    entry: CalendarEntry;
}

/** An entry as this app last wrote it. */
export interface Addition {
    outingId: string;
    entryId: string;
    entry: CalendarEntry;
}

export function isComing({entry}: Addition): boolean {
    return Date.parse(entry.endsAt) > Date.now();
}

/** The entry that was made for this outing, which may have moved since. A weekly post has one for each week. */
export function additionFor(additions: Addition[], {id, weekly, entry}: Outing): Addition | undefined {
    const shiftOf = (made: Addition) => Math.abs(Date.parse(made.entry.startsAt) - Date.parse(entry.startsAt));
    // One that is over is the person's record of an evening, even if the venue uses its post again.
    const canFollow = (made: Addition) => isComing(made) && (!weekly || shiftOf(made) <= HALF_A_WEEK_MS);
    return minBy(
        additions.filter(made => made.outingId === id && (shiftOf(made) === 0 || canFollow(made))),
        shiftOf,
    );
}
