import type {CalendarEntry, FoundEntry} from '../definitions/Calendar';
import type {CalendarAddition, Outing} from './calendarAdditions';

// Signing out wipes the app's storage, so the last line of an entry's notes identifies its outing and its owner.
const LEAD = 'Kept up to date by Sevenish:';
const MARK = new RegExp(String.raw`\s*${LEAD} (sevenish://\w+/([\w-]+))\?ref=(\w+)-(\w+)-(\w+)(?:\.([\w-]+))?`);

// The largest prime that takes three characters.
const CHECKSUMS = 46_649;

const tagOf = (userId: string) => userId.slice(0, 8);

/** A checksum, to detect later whether the person has edited a text. */
function checksum(text: string): string {
    return [...text].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)!) % CHECKSUMS, 0).toString(36);
}

export function withMark(entry: CalendarEntry, {kind, id, link, entry: ours}: Outing, userId: string): CalendarEntry {
    const ref = [tagOf(userId), checksum(ours.title), checksum(ours.notes)].join('-');
    const mark = `${LEAD} ${link}?ref=${ref}${kind === 'post' ? `.${id}` : ''}`;
    return {...entry, notes: `${entry.notes}\n\n${mark}`.trimStart()};
}

export function withoutMark({title, startsAt, endsAt, location, notes}: CalendarEntry): CalendarEntry {
    return {title, startsAt, endsAt, location, notes: notes.replace(MARK, '')};
}

export const isMarked = ({notes}: CalendarEntry): boolean => MARK.test(notes);

/** Undefined for any entry that the app didn't make for this person, such as a partner's in a shared calendar. */
export function recognise(found: FoundEntry, userId: string): CalendarAddition | undefined {
    const [, link, linkedId, tag, titleSum, notesSum, postId] = MARK.exec(found.notes) ?? [];
    if (!link || !linkedId || tag !== tagOf(userId) || found.repeats) {
        return undefined;
    }
    const {title, notes, ...facts} = withoutMark(found);
    // Where the person has changed a text, what the app had written is no longer known.
    const ifOurs = (text: string, sum?: string) => (checksum(text) === sum ? text : '');
    const entry = {...facts, title: ifOurs(title, titleSum), notes: ifOurs(notes, notesSum)};
    return {kind: postId ? 'post' : 'plan', id: postId ?? linkedId, link, entry, entryId: found.id};
}
