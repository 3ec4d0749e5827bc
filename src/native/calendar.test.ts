import CalendarEvents from 'react-native-calendar-events';
import {runOn} from '../../test/app/runOn';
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

test.each([
    ['ios', -60],
    ['android', 60],
])('on %s, an alert an hour before is written as %d', async (os, date) => {
    runOn(os);
    await calendar.update('77', {...ENTRY, alertMinutes: 60});
    expect(CalendarEvents.saveEvent.mock.lastCall[1]).toMatchObject({id: '77', alarms: [{date}]});
    await calendar.update('77', ENTRY);
    expect(CalendarEvents.saveEvent.mock.lastCall[1]).not.toHaveProperty('alarms');
});

describe('an entry that is there', () => {
    beforeEach(() => jest.resetAllMocks());

    test.each([
        [{notes: 'Teams', location: '', recurrence: '', alarms: []}, {notes: 'Teams'}],
        [
            {description: 'Teams', location: null, alarms: [{}]},
            {notes: 'Teams', hasAlert: true},
        ],
        [{description: null, location: null, recurrence: 'weekly'}, {repeats: true}],
    ])('%j is read alike on both platforms', async (event, read) => {
        const [startsAt, endsAt] = ['2027-03-14T23:00:00.000Z', ENTRY.endsAt];
        const given = {id: '77', title: 'Quiz', startDate: startsAt, endDate: endsAt, ...event};
        const blank = {location: '', notes: '', repeats: false, hasAlert: false};
        const found = {id: '77', title: 'Quiz', startsAt, endsAt, ...blank, ...read};
        CalendarEvents.findEventById.mockResolvedValueOnce(given).mockResolvedValueOnce(null);
        CalendarEvents.fetchAllEvents.mockResolvedValue([given]);
        expect([await calendar.read('77'), await calendar.read('77')]).toEqual([found, null]);
        expect(await calendar.list(new Date(startsAt), new Date(endsAt))).toEqual([found]);
        expect(CalendarEvents.fetchAllEvents).toHaveBeenCalledWith(startsAt, endsAt);
    });

    test('is removed, and a failure is told of', async () => {
        CalendarEvents.findEventById.mockResolvedValueOnce(null).mockResolvedValue({id: '77'});
        CalendarEvents.removeEvent.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
        await calendar.remove('76');
        await calendar.remove('77');
        expect(CalendarEvents.removeEvent.mock.calls).toEqual([['77']]);
        await expect(calendar.remove('77')).rejects.toThrow('couldn’t be removed');
    });
});
