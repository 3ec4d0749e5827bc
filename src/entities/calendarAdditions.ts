import {isEqual, minBy, pick} from 'es-toolkit';
import type {CalendarEntry} from '../definitions/Calendar';

const DAY_MS = 24 * 3_600_000;
const HALF_A_WEEK_MS = 3.5 * DAY_MS;
const LONGEST_ABSENCE_MS = 14 * DAY_MS;
const ALERT_MINUTES = [60, 15];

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
    /** A change that couldn't be written unasked, and of which the person has been told. */
    missed?: CalendarEntry;
    /** The server has been asked since it ended, so it wasn't moved while the phone was away. */
    settled?: boolean;
}

export function isComing({entry}: {entry: CalendarEntry}): boolean {
    return Date.parse(entry.endsAt) > Date.now();
}

export function isFollowed({entry, warned, settled}: CalendarAddition): boolean {
    return !warned && !settled && Date.parse(entry.endsAt) > Date.now() - LONGEST_ABSENCE_MS;
}

/** Where in the calendar to look for entries that the app has no record of. */
export function spanAround(moment: number, daysAfter = 0): [from: Date, to: Date] {
    return [new Date(moment - LONGEST_ABSENCE_MS), new Date(moment + LONGEST_ABSENCE_MS + daysAfter * DAY_MS)];
}

/** An alert whose moment has passed would never ring. */
export function alertMinutesFor({startsAt}: CalendarEntry): number {
    return ALERT_MINUTES.find(minutes => Date.parse(startsAt) - minutes * 60_000 > Date.now()) ?? 0;
}

function agreeOn(fields: (keyof CalendarEntry)[], one: CalendarEntry, other: CalendarEntry): boolean {
    return isEqual(pick(one, fields), pick(other, fields));
}

export function isAsWritten(found: CalendarEntry, written: CalendarEntry): boolean {
    return agreeOn(['title', 'startsAt', 'location', 'notes'], found, written);
}

/** The person's own title and notes always stay. Their own time or place stays until the outing's changes. */
export function mergeEntry(found: CalendarEntry, written: CalendarEntry, latest: CalendarEntry): CalendarEntry {
    const {title} = agreeOn(['title'], found, written) ? latest : found;
    const {notes} = agreeOn(['notes'], found, written) ? latest : found;
    const {startsAt, endsAt} = agreeOn(['startsAt', 'endsAt'], latest, written) ? found : latest;
    const {location} = agreeOn(['location'], latest, written) ? found : latest;
    return {title, startsAt, endsAt, location, notes};
}

export const shiftTo = ({entry}: CalendarAddition, startsAt: string): number =>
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
