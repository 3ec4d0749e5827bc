import CalendarEvents from 'react-native-calendar-events';
import type {Calendar} from '../definitions/Calendar';

/** Left to itself, the library writes to Android's calendar number 1, which may be absent or read-only. */
async function findWritableCalendarId(): Promise<string> {
    const writable = (await CalendarEvents.findCalendars()).filter(({allowsModifications}) => allowsModifications);
    const chosen = writable.find(({isPrimary}) => isPrimary) ?? writable[0];
    if (!chosen) {
        throw new Error('This phone has no calendar to add to. Set one up in its calendar app, then try again.');
    }
    return chosen.id;
}

export const calendar: Calendar = {
    // Android rejects when the prompt is dismissed without an answer.
    requestAccess: async () => (await CalendarEvents.requestPermissions().catch(() => null)) === 'authorized',
    add: async ({title, startsAt, endsAt, location, notes}) =>
        CalendarEvents.saveEvent(title, {
            calendarId: await findWritableCalendarId(),
            // Android parses this one spelling of an instant.
            startDate: new Date(startsAt).toISOString(),
            endDate: new Date(endsAt).toISOString(),
            location,
            // iOS reads the first of these, and Android the second.
            notes,
            description: notes,
        }),
    has: async entryId =>
        (await CalendarEvents.checkPermissions()) === 'authorized' &&
        Boolean(await CalendarEvents.findEventById(entryId)),
};
