import {dayHeading, presentDate} from './happeningDays';

test('a stored overview’s date moves on at the area’s midnight', () => {
    const today = {date: '2027-01-15', endsAt: '2027-01-16T08:00:00Z'};
    const at = time => presentDate(today, new Date(time));
    expect(['2027-01-16T07:59Z', '2027-01-16T08:00Z', '2027-01-19T07:00Z'].map(at)).toEqual([
        '2027-01-15',
        '2027-01-16',
        '2027-01-18',
    ]);
    expect(dayHeading(today.date, at('2027-01-16T08:00Z'))).toBe('Yesterday · Friday, January 15');
});
