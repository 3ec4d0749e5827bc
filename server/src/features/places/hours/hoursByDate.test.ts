import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {boxAround, describeHappyHour, mealHoursOf, openStatusOf} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {DateTime} from 'luxon';
import {addPerson} from '../../../../test/people';
import {addPlace, changePlace, TOWN_CENTER} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {readHappyHours, readHours} from '../../imports/normalisers/hours';
import {currentIndex} from '../../search';
import {happyHourFilter, openLateFilter} from '../../search/hoursFilters';
import {schedulesByIds} from '../cards/cardQueries';
import {timedFields} from '../cards/openStates';

const BERLIN = {lat: 52.52, lng: 13.4};
const SEOUL = {lat: 37.57, lng: 126.98};
const TOKYO = {lat: 35.68, lng: 139.7};
const HONOLULU = {lat: 21.31, lng: -157.86};

const server = await startTestServer();
after(server.stop);
const diner = await addPerson(server);

/** Asks the chip, Open at and a plan about a local time, and checks that the first two agree. */
async function placeWith(text, details = {}) {
    const place = await addPlace(server, {...readHours(text), ...details});
    const schedule = (await schedulesByIds(server.db, [place.id])).get(place.id);
    const indexed = (await currentIndex(server.context)).get(place.id);
    const momentOf = time => DateTime.fromISO(time, {zone: place.timeZone}).toJSDate();
    return {
        passes: (filter, time) => filter(momentOf(time)).passes(indexed),
        happyHour: (fetched, shown = fetched) =>
            describeHappyHour(timedFields(schedule, momentOf(fetched)), momentOf(shown)),
        async expect(time, chip, meal) {
            const at = momentOf(time);
            const {kind, label, detail} = openStatusOf(timedFields(schedule, at), at);
            const search = {bbox: boxAround(place, 0.01, 0.01), openAt: at.toISOString(), limit: 200};
            const {items} = await diner.call('searchRestaurants', search);
            assert.deepEqual(
                [
                    compact([label, detail]).join(', '),
                    mealHoursOf(schedule, at.toISOString()),
                    items.some(({id}) => id === place.id),
                ],
                [chip, meal, kind === 'open'],
                `${text} at ${time}`,
            );
        },
    };
}

test('Christmas and Thanksgiving hold in every year', async () => {
    const place = await placeWith('Mo-Su 06:00-24:00; Nov Th[4] 06:00-17:30; Dec 25 off');
    await place.expect('2027-12-25T10:00', 'Closed, opens Sun at 6 AM', 'closed');
    await place.expect('2027-12-24T23:40', 'Closes soon, midnight', 'closed');
    await place.expect('2027-12-25T00:00', 'Closed, opens Sun at 6 AM', 'closed');
    await place.expect('2027-11-25T19:00', 'Closed, opens at 6 AM', 'closed');
    await place.expect('2027-11-25T12:00', 'Open, until 5:30 PM', 'open');
    await place.expect('2028-11-25T19:00', 'Open, until midnight', 'open');
    await place.expect('2061-11-24T19:00', 'Closed, opens at 6 AM', 'closed');
});

test('public holidays are those of the place’s country, and a regional one may differ', async () => {
    const text = 'Mo-Su 10:00-22:00; PH off';
    const [newYork, berlin, seoul] = [
        await placeWith(text),
        await placeWith(text, BERLIN),
        await placeWith(text, SEOUL),
    ];
    await newYork.expect('2027-11-25T19:00', 'Closed, opens at 10 AM', 'closed');
    await berlin.expect('2027-11-25T19:00', 'Open, until 10 PM', 'open');
    await berlin.expect('2027-03-26T19:00', 'Closed, opens at 10 AM', 'closed');
    await berlin.expect('2027-01-06T19:00', 'Holiday hours may differ', 'unknown');
    await newYork.expect('2027-01-06T19:00', 'Open, until 10 PM', 'open');
    await newYork.expect('2027-02-12T19:00', 'Holiday hours may differ', 'unknown');
    // Only Hawaii keeps June 11, and no place on New York's clock is there.
    await newYork.expect('2027-06-11T19:00', 'Open, until 10 PM', 'open');
    await seoul.expect('2027-09-16T19:00', 'Closed, opens at 10 AM', 'closed');
    await (await placeWith('Mo-Su,PH 10:00-22:00', BERLIN)).expect('2027-01-06T19:00', 'Open, until 10 PM', 'open');
});

test('a Saturday’s holiday does not shut a bar on the Friday that offices take off', async () => {
    const bar = await placeWith('Mo-Su 17:00-04:00; PH off');
    await bar.expect('2027-12-31T21:00', 'Holiday hours may differ', 'unknown');
    await bar.expect('2028-01-01T21:00', 'Closed, opens Sun at 5 PM', 'closed');
    await bar.expect('2027-07-05T21:00', 'Closed, opens Tue at 5 PM', 'closed');
    await bar.expect('2026-12-25T21:00', 'Closed, opens Sat at 5 PM', 'closed');
});

test('the eve of a holiday, and the day after one, can have hours of their own', async () => {
    const bar = await placeWith('Su-Th 17:00-01:00; Fr,Sa,PH -1 day 17:00-05:00', BERLIN);
    await bar.expect('2027-03-26T02:00', 'Open, until 5 AM', 'open');
    await bar.expect('2027-03-25T02:00', 'Closed, opens at 5 PM', 'closed');
    await bar.expect('2027-01-05T19:00', 'Holiday hours may differ', 'unknown');
    const noodles = await placeWith('11:00-22:00; PH +1 day off', TOKYO);
    await noodles.expect('2027-02-11T19:00', 'Open, until 10 PM', 'open');
    await noodles.expect('2027-02-12T19:00', 'Closed, opens at 11 AM', 'closed');
});

test('Christmas stays closed, however that is written', async () => {
    for (const rest of [
        'Dec 25 off; PH 18:00-22:00',
        'Dec 25 off; PH "call us"',
        'PH,Dec 31 off',
        'Dec 31,PH off',
        'PH 00:00-24:00 off',
        'SH Mo-Fr 10:00-14:00; PH off',
    ]) {
        const place = await placeWith(`Mo-Sa 18:00-02:00; ${rest}`, HONOLULU);
        await place.expect('2027-12-25T19:00', 'Closed, opens Mon at 6 PM', 'closed');
    }
});

test('hours that ran out are unknown, to a plan too', async () => {
    await (await placeWith('2020 Jun-Sep 10:00-22:00')).expect('2027-08-10T19:00', 'Hours unknown', 'unknown');
});

test('“PH Su closed” closes only a holiday that is a Sunday', async () => {
    const place = await placeWith('07:00-14:00,15:30-19:00; PH Su closed');
    await place.expect('2027-07-04T16:00', 'Closed, opens at 7 AM', 'closed');
    await place.expect('2027-07-11T16:00', 'Open, until 7 PM', 'open');
    await place.expect('2027-11-25T16:00', 'Open, until 7 PM', 'open');
});

test('a season or a break closes a place, and a far opening names its date', async () => {
    const summer = await placeWith('May-Sep Mo-Su 12:00-22:00');
    await summer.expect('2027-08-10T19:00', 'Open, until 10 PM', 'open');
    await summer.expect('2027-02-10T19:00', 'Closed, opens May 1 at noon', 'closed');
    const onBreak = await placeWith('Mo-Su 12:00-22:00; Aug 01-Aug 15 off');
    await onBreak.expect('2027-08-02T19:00', 'Closed, opens Aug 16 at noon', 'closed');
    await onBreak.expect('2027-08-10T19:00', 'Closed, opens Mon at noon', 'closed');
    await onBreak.expect('2027-08-16T19:00', 'Open, until 10 PM', 'open');
    await (await placeWith('closed "Remodeling"')).expect('2027-08-16T19:00', 'Temporarily closed', 'closed');
});

test('a closure is known even where the hours are not', async () => {
    const place = await placeWith('2027 Aug 01-2027 Aug 15 off');
    await place.expect('2027-08-10T19:00', 'Temporarily closed', 'closed');
    await place.expect('2027-08-16T19:00', 'Hours unknown', 'unknown');
});

test('an open end claims no closing time', async () => {
    const place = await placeWith('Mo-Su 17:00+');
    await place.expect('2027-01-08T15:00', 'Closed, opens at 5 PM', 'closed');
    await place.expect('2027-01-08T18:30', 'Open, from 5 PM', 'open');
    await place.expect('2027-01-08T23:45', 'Open, from 5 PM', 'unknown');
    await place.expect('2027-01-09T00:30', 'May still be open', 'unknown');
});

test('a fallback rule adds its spans, and so do the rules after it', async () => {
    for (const bar of ['We-Th 17:00-24:00 "bar"', 'Mo-Tu 17:00-23:00; We-Th 17:00-24:00 "bar"']) {
        const place = await placeWith(`Mo-Fr 11:00-16:00 "cafe" || ${bar}`);
        await place.expect('2027-01-06T12:00', 'Open, until 4 PM', 'open');
        await place.expect('2027-01-06T19:00', 'Open, until midnight', 'open');
    }
});

test('open late is about the coming night, or the one that is running', async () => {
    const [bar, bistro] = [await placeWith('Th,Fr 18:00-02:00; Dec 24 off'), await placeWith('Mo-Su 18:00-24:00')];
    const times = ['2027-01-07T09:00', '2027-01-09T01:00', '2027-01-08T03:00', '2027-01-09T20:00', '2027-12-24T20:00'];
    const answers = times.map(time => bar.passes(openLateFilter, time));
    assert.deepEqual(answers, [true, true, false, false, false]);
    assert.equal(bistro.passes(openLateFilter, times[0]), false);
});

test('happy hour runs only while the place is not closed', async () => {
    const happyHours = readHappyHours('Mo-Fr 16:00-19:00');
    const bar = await placeWith('Mo-Su 17:00-23:00; Dec 24 off', {happyHours});
    for (const [time, words] of [
        ['2027-01-08T16:30', undefined],
        ['2027-01-08T18:00', 'Happy hour until 7'],
        ['2027-01-08T19:00', undefined],
        ['2027-12-24T18:00', undefined],
    ]) {
        assert.deepEqual([bar.happyHour(time), bar.passes(happyHourFilter, time)], [words, Boolean(words)], time);
    }
    assert.equal(bar.happyHour('2027-01-08T12:00', '2027-01-08T17:00'), 'Happy hour until 7');
    const unknown = await placeWith('', {happyHours});
    assert.equal(unknown.happyHour('2027-01-08T16:30'), 'Happy hour until 7');
    assert.equal(unknown.passes(happyHourFilter, '2027-01-08T16:30'), true);
});

test('a place that is closed for good leaves search, and stays where it was saved or linked', async () => {
    const {id} = await addPlace(server, {name: 'Gone Fishing', ...readHours('24/7')});
    const isFound = async q => {
        const {items} = await diner.call('searchRestaurants', {
            bbox: boxAround(TOWN_CENTER, 0.01, 0.01),
            q,
            limit: 200,
        });
        return items.some(place => place.id === id);
    };
    await diner.call('savePlace', {restaurantId: id});
    await changePlace(server, id, {closedForGood: true});

    assert.deepEqual([await isFound(), await isFound('gone fishing')], [false, false]);
    const [saved] = (await diner.call('listSavedPlaces', {})).items;
    for (const card of [saved, await diner.call('getRestaurant', {id})]) {
        assert.equal(openStatusOf(card, server.clock.now()).label, 'Closed for good');
    }
    await changePlace(server, id, {closedForGood: false});
    assert.deepEqual([await isFound(), await isFound('gone fishing')], [true, true]);
});
