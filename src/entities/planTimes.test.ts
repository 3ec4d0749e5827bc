import {DateTime} from 'luxon';
import {nextLike, resolveTime, shortcutsAt, suggestedTitle, toInstant, toLocalText} from './planTimes';

const ZONE = 'America/New_York';
const at = local => DateTime.fromISO(local, {zone: ZONE});

it.each([
    ['2027-01-15T00:10', 'Next dinner', '2027-01-15T19:00'],
    ['2027-01-15T18:04', 'Next dinner', '2027-01-15T19:00'],
    ['2027-01-15T18:35', 'Next dinner', '2027-01-15T19:30'],
    ['2027-01-15T20:20', 'Next dinner', '2027-01-15T21:00'],
    ['2027-12-31T20:21', 'Next dinner', '2028-01-01T19:00'],
    ['2027-03-13T23:30', 'Tomorrow', '2027-03-14T19:00'],
    ['2027-01-15T21:10', 'Tonight', '2027-01-15T22:00'],
    ['2027-01-15T18:04', 'Now', '2027-01-15T18:20'],
    ['2027-01-15T23:50', 'Now', '2027-01-16T00:05'],
    ['2027-03-14T01:50', 'Now', '2027-03-14T03:05'],
])('at %s, %s is %s', (now, word, local) => {
    expect(toLocalText(resolveTime(word, at(now)))).toBe(local);
});

it('offers no Tonight that would fall on the next day', () => {
    expect(shortcutsAt(at('2027-01-15T22:50'))).toContain('Tonight');
    expect(shortcutsAt(at('2027-01-15T22:51'))).toEqual(['Now', 'Tomorrow']);
});

it('reads a time on the place’s clock, on either side of a change of the clocks', () => {
    const instants = ['2027-03-13', '2027-03-14'].map(date => toInstant({date, time: '19:00'}, ZONE));
    expect(instants).toEqual(['2027-03-14T00:00:00.000Z', '2027-03-14T23:00:00.000Z']);
});

it('names a plan after its day and meal', () => {
    const titles = ['08:30', '11:00', '19:00'].map(time => suggestedTitle([{date: '2027-01-15', time}]));
    expect(titles).toEqual(['Friday breakfast', 'Friday lunch', 'Friday dinner']);
    expect(suggestedTitle(['2027-01-15', '2027-01-16'].map(date => ({date, time: '19:00'})))).toBe('Dinner');
});

it.each([
    ['2027-01-08T22:00', '2027-01-15T19:30'],
    ['2027-01-15T18:50', '2027-01-15T19:30'],
    ['2027-01-15T18:51', '2027-01-22T19:30'],
    ['2027-07-06T12:00', '2027-07-09T19:30'],
    ['2027-07-09T19:35', '2027-07-16T19:30'],
    ['2026-12-20T12:00', '2027-01-08T19:30'],
])('at %s, a dinner like that of Friday 8 January at 19:30 is next on %s', (now, expected) => {
    expect(toLocalText(nextLike({startsAt: '2027-01-09T00:30:00Z', utcOffset: -300}, at(now)))).toBe(expected);
});

it.each([
    ['Book club', 'Book club dinner'],
    ['Friday Dinners', 'Friday Dinners'],
])('a dinner of the crew %s is called %s', (crewName, expected) => {
    expect(suggestedTitle([{date: '2027-01-15', time: '19:00'}], crewName)).toBe(expected);
});
