import CalendarEvents, {type CalendarEventReadable} from 'react-native-calendar-events';
import type {Calendar, CalendarEntry} from '../definitions/Calendar';

/** Left to itself, the library writes to Android's calendar number 1, which may be absent or read-only. */
async function findWritableCalendarId(): Promise<string> {
    const writable = (await CalendarEvents.findCalendars()).filter(({allowsModifications}) => allowsModifications);
    const chosen = writable.find(({isPrimary}) => isPrimary) ?? writable[0];
    if (!chosen) {
        throw new Error('This phone has no calendar to add to. Set one up in its calendar app, then try again.');
    }
    return chosen.id;
}

function whenAndWhere({startsAt, endsAt, location}: CalendarEntry) {
    // Android parses this one spelling of an instant.
    return {startDate: new Date(startsAt).toISOString(), endDate: new Date(endsAt).toISOString(), location};
}

/** iOS uses the first of these, and Android the second. */
const notesOf = ({notes}: CalendarEntry) => ({notes, description: notes});

const hasAccess = async () => (await CalendarEvents.checkPermissions()) === 'authorized';

function hasOwnNotes(found: CalendarEventReadable, written: CalendarEntry): boolean {
    return (found.notes ?? found.description ?? '') !== written.notes;
}

function isAsWritten(found: CalendarEventReadable, written: CalendarEntry): boolean {
    return (
        found.title === written.title &&
        Date.parse(found.startDate) === Date.parse(written.startsAt) &&
        found.location === written.location &&
        !found.recurrence &&
        !hasOwnNotes(found, written)
    );
}

export const calendar: Calendar = {
    // Android rejects when the prompt is dismissed without an answer.
    requestAccess: async () => (await CalendarEvents.requestPermissions().catch(() => null)) === 'authorized',
    add: async entry =>
        CalendarEvents.saveEvent(entry.title, {
            calendarId: await findWritableCalendarId(),
            ...whenAndWhere(entry),
            ...notesOf(entry),
        }),
    has: async entryId => (await hasAccess()) && Boolean(await CalendarEvents.findEventById(entryId)),

    async update(id, entry, written) {
        // Given a deleted entry's id, Android reports success and writes nothing, and iOS tries to save nil.
        const found = await CalendarEvents.findEventById(id);
        // Both would move a whole series to this one date.
        if (!found || found.recurrence) {
            return false;
        }
        const notes = !hasOwnNotes(found, written) && notesOf(entry);
        await CalendarEvents.saveEvent(entry.title, {id, ...whenAndWhere(entry), ...notes});
        return true;
    },

    async remove(id) {
        // Android answers false both for a failure and for an entry that is gone.
        if ((await CalendarEvents.findEventById(id)) && !(await CalendarEvents.removeEvent(id))) {
            throw new Error('That entry couldn’t be removed. Delete it in your calendar app.');
        }
    },

    async withdraw(id, written) {
        if (!(await hasAccess())) {
            return false;
        }
        const found = await CalendarEvents.findEventById(id);
        return !found || (isAsWritten(found, written) && CalendarEvents.removeEvent(id));
    },
};
