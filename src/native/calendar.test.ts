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
