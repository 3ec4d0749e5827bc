import {
    closureAt,
    comingDaysAt,
    dayOf,
    hoursWarnings,
    openStateAt,
    placeToday,
    weekFromToday,
    weekSpans,
} from '@sevenish/contract';
import {act, screen} from '@testing-library/react-native';
import {POSITION} from '../app/platform';
import {startApp, toggle} from '../app/startApp';
import {fakeContributions} from '../fakeRoutes/contributions';
import {onePage} from '../fakeRoutes/fakeServer';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const timeZone = 'America/New_York';
const FRIDAY = new Date('2027-01-08T18:04-05:00');

const on = (weekdays, opens, closes) => weekdays.map(weekday => ({weekday, opens, closes}));
const WEEK = [...on([1, 2, 3, 4], '16:00', '21:00'), ...on([5], '16:00', '22:00'), ...on([6, 0], '11:00', '22:00')];
const january = (from, to) => ({from: {month: 1, day: from}, to: to && {month: 1, day: to}});
const rule = (days, ...spans) => ({...days, effect: 'set', spans});

function placeAt(now, hours, hoursRules) {
    const holidayOn = day => ({[dayOf(2027, 1, 18)]: 'yes', [dayOf(2027, 1, 20)]: 'perhaps'})[day];
    const schedule = {timeZone, spans: weekSpans(hours), dated: hoursRules && {hours, hoursRules, holidayOn}};
    const openState = openStateAt(schedule, now);
    const closure = openState ? undefined : closureAt(schedule, now);
    return aPlace({
        hours,
        openState,
        closure,
        comingDays: comingDaysAt(schedule, now),
        today: placeToday(timeZone, now),
    });
}

test('Place warns of a closure, and lists today, like days together and the happy hour', async () => {
    jest.setSystemTime(FRIDAY);
    const place = {...placeAt(FRIDAY, WEEK, [rule({dates: january(18)})]), happyHours: on([1, 2, 3], '16:00', '19:00')};
    const app = await startApp({
        routes: {...fakeContributions({place}).routes, ...placeRoutes([place]), listComingPosts: () => onePage([])},
    });
    await app.push('Places/Show', {placeId: place.id});

    await screen.findByText('Closed on Monday, January 18');
    for (const line of [
        'Today, Friday, 4 – 10 PM',
        'Saturday and Sunday, 11 AM – 10 PM',
        'Monday to Thursday, 4 – 9 PM',
        'Monday to Wednesday, 4 – 7 PM',
    ]) {
        expect(screen.getByLabelText(line)).toBeOnTheScreen();
    }
});

test('after midnight, the night that is still running comes first', () => {
    const firstLineAt = time => {
        const now = new Date(`2027-01-08T${time}-05:00`);
        return weekFromToday(placeAt(now, on([4], '18:00', '02:00')), now)[0];
    };
    expect(firstLineAt('00:27')).toEqual({name: 'Thursday night', spans: ['6 PM – 2 AM']});
    expect(firstLineAt('02:00')).toEqual({name: 'Today, Friday', spans: []});
});

test('the coming week shows its exceptions, and moves on in a place that was loaded days ago', () => {
    const place = placeAt(FRIDAY, WEEK, [rule({dates: january(11)})]);
    const monday = new Date('2027-01-11T12:00-05:00');
    expect(weekFromToday(place, FRIDAY)[2]).toEqual({name: 'Monday', spans: []});
    expect(weekFromToday(place, monday)[0]).toEqual({name: 'Today, Monday', spans: []});
    expect(hoursWarnings(place, monday)).toEqual(['Closed today']);
});

test.each([
    [['Closed on Monday, January 18', 'Holiday hours may differ on Wednesday, January 20'], rule({holidays: true})],
    [['Open 4 – 6:30 PM on Tuesday, January 12'], rule({dates: january(12)}, {opens: '16:00', closes: '18:30'})],
    [['Closed from January 10 to January 14'], rule({dates: january(10, 14)})],
    [['Closed through Tuesday, January 12'], rule({dates: january(2, 12)})],
    [['Closed from Wednesday, January 20'], rule({dates: january(20, 31)})],
    [['Temporarily closed'], rule({})],
    [[], rule({dates: january(23)})],
    [[], rule({dates: january(1, 31)}, {opens: '12:00', closes: '20:00'})],
])('the next two weeks call for the warnings %j', (warnings, exception) => {
    expect(hoursWarnings(placeAt(FRIDAY, WEEK, [exception]), FRIDAY)).toEqual(warnings);
});

test('days that only may differ leave room for a closure', () => {
    const unsure = [10, 12, 14].map(day => ({...rule({dates: january(day)}), effect: 'vary'}));
    const warnings = hoursWarnings(placeAt(FRIDAY, WEEK, [...unsure, rule({dates: january(19)})]), FRIDAY);
    expect(warnings.slice(1)).toEqual(['Hours may differ on Tuesday, January 12', 'Closed on Tuesday, January 19']);
});

test('Place follows the phone’s clock, which is read again on coming back, and the choice of kilometres', async () => {
    jest.setSystemTime(FRIDAY);
    const place = {...placeAt(FRIDAY, WEEK), lat: POSITION.lat + 0.004, lng: POSITION.lng};
    const uses24HourClock = jest.fn(() => false);
    const app = await startApp({
        routes: {...fakeContributions({place}).routes, ...placeRoutes([place]), listComingPosts: () => onePage([])},
        platform: {uses24HourClock},
    });
    await act(app.services.location.locate);
    await app.push('Settings/List');
    await toggle('Use kilometres');
    uses24HourClock.mockReturnValue(true);
    await act(async () => app.platform.foreground.set(true));
    await app.push('Places/Show', {placeId: place.id});

    await screen.findByLabelText('Today, Friday, 16:00 – 22:00');
    expect(screen.getByText(/until 22:00/)).toBeOnTheScreen();
    expect(screen.getByText(/440\sm$/)).toBeOnTheScreen();
});
