import {DateTime} from 'luxon';
import {nextDinner, suggestedTitle} from './planDefaults';

it.each([
    ['2027-01-15T00:10', '2027-01-15'],
    ['2027-01-15T18:00', '2027-01-15'],
    ['2027-01-15T18:00:01', '2027-01-16'],
    ['2027-03-13T23:30', '2027-03-14'],
    ['2027-12-31T20:00', '2028-01-01'],
])('at %s, the next 7 PM that is an hour away is on %s', (now, date) => {
    expect(nextDinner(DateTime.fromISO(now, {zone: 'America/New_York'}))).toEqual({date, time: '19:00'});
});

it('names a plan after its day and meal', () => {
    const titles = ['08:30', '11:00', '19:00'].map(time => suggestedTitle({date: '2027-01-15', time}));
    expect(titles).toEqual(['Friday breakfast', 'Friday lunch', 'Friday dinner']);
});
