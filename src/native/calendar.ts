import {Platform} from 'react-native';
import CalendarEvents, {type CalendarEventReadable} from 'react-native-calendar-events';
import type {Calendar, EntryToWrite, FoundEntry} from '../definitions/Calendar';

/** By default the library writes to Android's calendar number 1, which may be absent or read-only. */
async function findWritableCalendarId(): Promise<string> {
    const writable = (await CalendarEvents.findCalendars()).filter(({allowsModifications}) => allowsModifications);
    const chosen = writable.find(({isPrimary}) => isPrimary) ?? writable[0];
    if (!chosen) {
        throw new Error('This phone has no calendar to add to. Set one up in its calendar app, then try again.');
    }
    return chosen.id;
}

function toDetails({startsAt, endsAt, location, notes, alertMinutes}: EntryToWrite) {
    return {
        // Android parses only this date format.
        startDate: new Date(startsAt).toISOString(),
        endDate: new Date(endsAt).toISOString(),
        location,
        // iOS uses the first of these, and Android the second.
        notes,
        description: notes,
        // iOS takes an offset from the start, and Android the minutes before it.
        ...(alertMinutes !== undefined && {alarms: [{date: Platform.OS === 'ios' ? -alertMinutes : alertMinutes}]}),
    };
}

function toFound(event: CalendarEventReadable): FoundEntry {
    return {
        id: event.id,
        title: event.title ?? '',
        startsAt: event.startDate,
        endsAt: event.endDate ?? '',
        location: event.location ?? '',
        notes: event.notes ?? event.description ?? '',
        repeats: Boolean(event.recurrence),
        hasAlert: Boolean(event.alarms?.length),
    };
}

export const calendar: Calendar = {
    // Android rejects when the prompt is dismissed without an answer.
    requestAccess: async () => (await CalendarEvents.requestPermissions().catch(() => null)) === 'authorized',
    hasAccess: async () => (await CalendarEvents.checkPermissions()) === 'authorized',
    add: async entry =>
        CalendarEvents.saveEvent(entry.title, {calendarId: await findWritableCalendarId(), ...toDetails(entry)}),
    read: id => CalendarEvents.findEventById(id).then(event => event && toFound(event)),
    list: async (from, to) => (await CalendarEvents.fetchAllEvents(from.toISOString(), to.toISOString())).map(toFound),

    async update(id, entry) {
        await CalendarEvents.saveEvent(entry.title, {id, ...toDetails(entry)});
    },

    async remove(id) {
        // Android answers false both for a failure and for an entry that is gone.
        if ((await CalendarEvents.findEventById(id)) && !(await CalendarEvents.removeEvent(id))) {
            throw new Error('That entry couldn’t be removed. Delete it in your calendar app.');
        }
    },
};
