import {MS_PER_DAY} from '@sevenish/contract';
import {isEqual, minBy, pick} from 'es-toolkit';
import type {CalendarEntry} from '../definitions/Calendar';

const HALF_A_WEEK_MS = 3.5 * MS_PER_DAY;
const LONGEST_ABSENCE_MS = 14 * MS_PER_DAY;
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
    /** The person has been told that the outing is cancelled, and that its entry could not be removed. */
    warned?: boolean;
    /** A change that couldn't be written automatically. The person has been told about it. */
    missed?: CalendarEntry;
    /** The server was checked after the outing ended, so it wasn't moved while the phone was offline. */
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
    return [new Date(moment - LONGEST_ABSENCE_MS), new Date(moment + LONGEST_ABSENCE_MS + daysAfter * MS_PER_DAY)];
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

/** Keeps the person's edits to the title and notes. An edited time or place stays until the outing's own changes. */
export function mergeEntry(found: CalendarEntry, written: CalendarEntry, latest: CalendarEntry): CalendarEntry {
    const {title} = agreeOn(['title'], found, written) ? latest : found;
    const {notes} = agreeOn(['notes'], found, written) ? latest : found;
    const {startsAt, endsAt} = agreeOn(['startsAt', 'endsAt'], latest, written) ? found : latest;
    const {location} = agreeOn(['location'], latest, written) ? found : latest;
    return {title, startsAt, endsAt, location, notes};
}

export const shiftTo = ({entry}: CalendarAddition, startsAt: string): number =>
    Math.abs(Date.parse(entry.startsAt) - Date.parse(startsAt));

/** A weekly post has an entry for each week, so an entry matches only a start near its own. */
export function canMoveTo(made: CalendarAddition, startsAt: string, weekly?: boolean): boolean {
    return !(weekly || made.weekly) || shiftTo(made, startsAt) <= HALF_A_WEEK_MS;
}

/** The entry that was made for this outing, which may have moved since. */
export function additionFor(
    additions: CalendarAddition[],
    {id, weekly, entry: {startsAt}}: Outing,
): CalendarAddition | undefined {
    // A past entry is left as the person's record, even if the place reuses the post.
    const canFollow = (made: CalendarAddition) => isComing(made) && canMoveTo(made, startsAt, weekly);
    return minBy(
        additions.filter(made => made.id === id && (shiftTo(made, startsAt) === 0 || canFollow(made))),
        made => shiftTo(made, startsAt),
    );
}
