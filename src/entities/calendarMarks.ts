import type {CalendarEntry, FoundEntry} from '../definitions/Calendar';
import type {CalendarAddition, Outing} from './calendarAdditions';

// Signing out leaves nothing on the phone, so the last line of an entry's notes says what it is for, and whose it is.
const LEAD = 'Kept up to date by Sevenish:';
const MARK = new RegExp(String.raw`\s*${LEAD} (sevenish://\w+/([\w-]+))\?ref=(\w+)(?:\.([\w-]+))?`);

const tagOf = (userId: string) => userId.slice(0, 8);

export function withMark(entry: CalendarEntry, {kind, id, link}: Outing, userId: string): CalendarEntry {
    const mark = `${LEAD} ${link}?ref=${tagOf(userId)}${kind === 'post' ? `.${id}` : ''}`;
    return {...entry, notes: `${entry.notes}\n\n${mark}`.trimStart()};
}

export function withoutMark({title, startsAt, endsAt, location, notes}: CalendarEntry): CalendarEntry {
    return {title, startsAt, endsAt, location, notes: notes.replace(MARK, '')};
}

export const isMarked = ({notes}: CalendarEntry): boolean => MARK.test(notes);

/** Undefined for any entry that the app didn't make for this person, such as a partner's in a shared calendar. */
export function recognise(found: FoundEntry, userId: string): CalendarAddition | undefined {
    const [, link, linkedId, tag, postId] = MARK.exec(found.notes) ?? [];
    if (!link || !linkedId || tag !== tagOf(userId) || found.repeats) {
        return undefined;
    }
    // Which notes the app wrote is no longer known, so any that it wouldn't write now count as the person's.
    const entry = {...withoutMark(found), notes: ''};
    return {kind: postId ? 'post' : 'plan', id: postId ?? linkedId, link, entry, entryId: found.id};
}
