import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {anyHours, anyMoment, anyTimeZone, isOpenByTheRows, SEEDED} from '../../../../server/test/arbitraries';
import {parse} from '../../parse';
import {weeklyHours, weekSpans} from './hours';
import {describeWeek, foldWeek} from './hoursWording';
import {dateOfDay, easterIn} from './namedDays';
import {isOpenFor, openStateAt, placeToday} from './openState';
import {describeOpenState} from './openStatus';

const timeZone = 'America/New_York';
const inNewYork = time => DateTime.fromISO(time, {zone: timeZone}).toJSDate();
const scheduleOf = hours => ({timeZone, spans: weekSpans(hours)});
const daily = (opens, closes) => [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, opens, closes}));

function chip(hours, fetchedAt, shownAt = fetchedAt) {
    const {label, detail} = describeOpenState(openStateAt(scheduleOf(hours), inNewYork(fetchedAt)), inNewYork(shownAt));
    return detail ? `${label}, ${detail}` : label;
}

test('Saturday night runs into Sunday, and the closing minute is closed', () => {
    const hours = [{weekday: 6, opens: '19:00', closes: '02:00'}];
    assert.equal(chip(hours, '2027-01-09T01:00'), 'Closed, opens at 7 PM');
    assert.equal(chip(hours, '2027-01-09T22:45'), 'Open, until 2 AM');
    assert.equal(chip(hours, '2027-01-10T01:35'), 'Closes soon, 2 AM');
    assert.equal(chip(hours, '2027-01-10T01:59:59'), 'Closes soon, 2 AM');
    assert.equal(chip(hours, '2027-01-10T02:00'), 'Closed, opens Sat at 7 PM');
});

test('a day with a break lists both spans', () => {
    const hours = [...daily('18:00', '22:00'), ...daily('12:00', '14:30')];
    assert.equal(chip(hours, '2027-01-08T16:00'), 'Closed, opens at 6 PM');
    assert.deepEqual(describeWeek(hours)[5], {weekday: 5, name: 'Friday', spans: ['noon – 2:30 PM', '6 PM – 10 PM']});
});

test('like days fold into one line', () => {
    const hours = [
        ...daily('16:00', '21:00').slice(1, 5),
        ...daily('11:00', '22:00').filter(row => row.weekday % 6 === 0),
    ];
    assert.deepEqual(foldWeek(hours), [
        {name: 'Monday to Thursday', spans: ['4 – 9 PM']},
        {name: 'Friday', spans: []},
        {name: 'Saturday and Sunday', spans: ['11 AM – 10 PM']},
    ]);
    assert.deepEqual(foldWeek(daily('09:00', '02:00')), [{name: 'Every day', spans: ['9 AM – 2 AM']}]);
});

test('Easter falls on its day, also in the years that need the rule’s exceptions', () => {
    const dates = ['1954-04-18', '1981-04-19', '2027-03-28', '2028-04-16', '2038-04-25', '2049-04-18', '2285-03-22'];
    assert.deepEqual(
        dates.map(date => dateOfDay(easterIn(parseInt(date, 10)))),
        dates,
    );
});

test('no rows mean unknown hours, and closing at opening means 24 hours', () => {
    assert.equal(chip([], '2027-01-08T16:00'), 'Hours unknown');
    assert.equal(chip(daily('06:00', '06:00'), '2027-01-08T06:00'), 'Open, 24 hours');
    assert.equal(chip([{weekday: 5, opens: '00:00', closes: '00:00'}], '2027-01-08T16:00'), 'Open, until midnight');
    assert.equal(chip([{weekday: 5, opens: '00:00', closes: '00:00'}], '2027-01-08T01:00'), 'Open, until Fri midnight');
    assert.deepEqual(describeWeek(daily('00:00', '00:00'))[0].spans, ['Open 24 hours']);
});

test('a cached state follows its changes, and claims nothing after the last', () => {
    const hours = daily('17:00', '22:00');
    assert.equal(chip(hours, '2027-01-08T20:00', '2027-01-09T09:00'), 'Closed, opens at 5 PM');
    assert.equal(chip(hours, '2027-01-08T20:00', '2027-01-09T17:00'), 'Check hours');
});

test('hours follow the place’s clock as it goes forward and back', () => {
    const changes = (closes, at) => openStateAt(scheduleOf(daily('18:00', closes)), inNewYork(at)).changes;
    assert.deepEqual(changes('02:30', '2027-03-13T23:00'), [
        {at: '2027-03-14T07:00:00.000Z', day: 'Sun', time: '3 AM'},
        {at: '2027-03-14T22:00:00.000Z', day: 'Sun', time: '6 PM'},
    ]);
    assert.deepEqual(changes('02:00', '2027-11-06T23:00')[0], {
        at: '2027-11-07T07:00:00.000Z',
        day: 'Sun',
        time: '2 AM',
    });
});

test('a meal fits only if the place stays open throughout', () => {
    const fits = (hours, at) => isOpenFor(scheduleOf(hours), inNewYork(at), 90);
    assert.equal(fits(daily('17:00', '22:00'), '2027-01-08T20:30'), true);
    assert.equal(fits(daily('17:00', '22:00'), '2027-01-08T20:31'), false);
    assert.equal(fits([...daily('12:00', '14:30'), ...daily('15:00', '22:00')], '2027-01-08T14:00'), false);
    assert.equal(fits([...daily('18:00', '00:00'), ...daily('00:00', '03:00')], '2027-01-09T23:30'), true);
    assert.equal(fits([], '2027-01-08T20:30'), false);
});

test('hours that are not times on a weekday are refused', () => {
    for (const wrong of [{weekday: 7}, {opens: '24:00'}, {closes: 'late'}, {opens: undefined}]) {
        const row = {weekday: 1, opens: '09:00', closes: '17:00', ...wrong};
        assert.throws(() => parse(weeklyHours(), [row]), {code: 'INVALID_INPUT'});
    }
});

test('in any zone, the state is what the rows say, and flips exactly at its changes', () => {
    const share = fc.nat(99).map(percent => percent / 100);
    const property = fc.property(anyHours, anyTimeZone, anyMoment, share, (hours, zone, at, partWay) => {
        fc.pre(hours.length > 0);
        const isOpenAt = ms => isOpenByTheRows(hours, zone, new Date(ms));
        const state = openStateAt({timeZone: zone, spans: weekSpans(hours)}, at);
        let [from, expected] = [at.getTime(), state.isOpen];
        for (const to of state.changes.map(change => Date.parse(change.at))) {
            assert.ok(to > from);
            assert.deepEqual([from, from + (to - from) * partWay, to - 1].map(isOpenAt), [
                expected,
                expected,
                expected,
            ]);
            [from, expected] = [to, !expected];
        }
        assert.equal(isOpenAt(from), expected);
    });
    fc.assert(property, {...SEEDED, numRuns: 1_500});
});

test('in any zone, today is the place’s weekday until it ends', () => {
    const property = fc.property(anyTimeZone, anyMoment, (zone, at) => {
        const weekdayAt = ms => DateTime.fromMillis(ms, {zone}).weekday % 7;
        const {weekday, endsAt} = placeToday(zone, at);
        const end = Date.parse(endsAt);
        assert.deepEqual([at.getTime(), end - 1, end].map(weekdayAt), [weekday, weekday, (weekday + 1) % 7]);
    });
    fc.assert(property, {...SEEDED, numRuns: 500});
});
