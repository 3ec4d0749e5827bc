import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events');

const ENTRY = {
    title: 'Quiz night',
    startsAt: '2027-03-14T19:00:00-04:00',
    endsAt: '2027-03-15T01:00:00.000Z',
    location: '12 Mill Lane',
    notes: 'Teams of four',
};
const HOLIDAYS = {id: '1', isPrimary: true, allowsModifications: false};

test('has access only when it is granted', async () => {
    CalendarEvents.requestPermissions
        .mockResolvedValueOnce('authorized')
        .mockResolvedValueOnce('denied')
        .mockRejectedValueOnce(new Error('Request was cancelled'));
    expect(await Promise.all([1, 2, 3].map(calendar.requestAccess))).toEqual([true, false, false]);
});

test('adds to the main writable calendar, in the form that both platforms read', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([
        HOLIDAYS,
        {id: '2', allowsModifications: true},
        {id: '3', isPrimary: true, allowsModifications: true},
    ]);
    CalendarEvents.saveEvent.mockResolvedValue('77');
    expect(await calendar.add(ENTRY)).toBe('77');
    expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Quiz night', {
        calendarId: '3',
        startDate: '2027-03-14T23:00:00.000Z',
        endDate: '2027-03-15T01:00:00.000Z',
        location: '12 Mill Lane',
        notes: 'Teams of four',
        description: 'Teams of four',
    });
});

test('says what to do when no calendar can be written to', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([HOLIDAYS]);
    await expect(calendar.add(ENTRY)).rejects.toThrow('no calendar to add to');
});

test('an entry is gone once it is deleted, or access is withdrawn', async () => {
    CalendarEvents.checkPermissions.mockResolvedValue('authorized');
    CalendarEvents.findEventById.mockResolvedValueOnce({id: '77'}).mockResolvedValueOnce(null);
    expect([await calendar.has('77'), await calendar.has('77')]).toEqual([true, false]);

    CalendarEvents.checkPermissions.mockResolvedValue('denied');
    CalendarEvents.findEventById.mockRejectedValue(new Error('unauthorized to access calendar'));
    expect(await calendar.has('77')).toBe(false);
});

describe('changing an entry', () => {
    const MOVED = {...ENTRY, title: 'Big quiz', startsAt: '2027-03-15T00:00:00Z', notes: 'Teams of six'};
    const SAVED = {id: '77', startDate: '2027-03-15T00:00:00.000Z', endDate: ENTRY.endsAt, location: '12 Mill Lane'};
    const NEW_NOTES = {notes: 'Teams of six', description: 'Teams of six'};

    beforeEach(() => jest.resetAllMocks());

    test.each([
        [{notes: 'Teams of four', recurrence: ''}, NEW_NOTES],
        [{description: 'Teams of four'}, NEW_NOTES],
        [{notes: 'Booked as Ada'}, {}],
        [{description: 'Booked as Ada'}, {}],
    ])('saves %j under its id, and keeps the person’s own notes', async (found, notes) => {
        CalendarEvents.findEventById.mockResolvedValue(found);
        expect(await calendar.update('77', MOVED, ENTRY)).toBe(true);
        expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Big quiz', {...SAVED, ...notes});
    });

    test.each([null, {recurrence: 'weekly'}])('doesn’t save over %j', async found => {
        CalendarEvents.findEventById.mockResolvedValue(found);
        expect(await calendar.update('77', MOVED, ENTRY)).toBe(false);
        expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
    });

    const {title, location, notes} = ENTRY;
    const UNTOUCHED = {title, location, notes, startDate: '2027-03-14T23:00:00.000Z', recurrence: ''};

    test.each([
        [{}, true],
        [{notes: undefined, description: notes}, true],
        [{notes: 'Booked as Ada'}, false],
        [{title: 'Dentist'}, false],
        [{location: 'At Ben’s'}, false],
        [{startDate: '2027-03-16T23:00:00.000Z'}, false],
        [{recurrence: 'weekly'}, false],
    ])('with no tap, an entry with %j is removed: %s', async (changes, isGone) => {
        CalendarEvents.checkPermissions.mockResolvedValue('authorized');
        CalendarEvents.findEventById.mockResolvedValue({...UNTOUCHED, ...changes});
        CalendarEvents.removeEvent.mockResolvedValue(true);
        expect(await calendar.withdraw('77', ENTRY)).toBe(isGone);
        expect(CalendarEvents.removeEvent.mock.calls).toEqual(isGone ? [['77']] : []);
    });

    test('with no tap, access is never asked for, and a deleted entry counts as gone', async () => {
        CalendarEvents.checkPermissions.mockResolvedValueOnce('undetermined').mockResolvedValue('authorized');
        CalendarEvents.findEventById.mockResolvedValue(null);
        expect([await calendar.withdraw('77', ENTRY), await calendar.withdraw('77', ENTRY)]).toEqual([false, true]);
        expect(CalendarEvents.requestPermissions).not.toHaveBeenCalled();
    });

    test('removes only what is there, and tells of a failure', async () => {
        CalendarEvents.findEventById.mockResolvedValueOnce(null).mockResolvedValue({id: '77'});
        CalendarEvents.removeEvent.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
        await calendar.remove('76');
        await calendar.remove('77');
        expect(CalendarEvents.removeEvent.mock.calls).toEqual([['77']]);
        await expect(calendar.remove('77')).rejects.toThrow('couldn’t be removed');
    });
});
