import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, formatHoursRow} from '@sevenish/contract';
import fc from 'fast-check';
import {formatDate} from '../../platform/time/formatDate';
import {tidyLink, tidyPhone} from '../../platform/text/pasted';
import {formatPoint, readPoint} from './addresses';
import {readDate} from './dates';
import {readDayHours} from './times';

const THURSDAY = '2027-01-07';
const check = property => fc.assert(property, {seed: 7, numRuns: 200});
const spansOf = typed =>
    readDayHours(typed)
        .map(({opens, closes}) => `${opens}-${closes}`)
        .join(' ');

function assertReads(read, spellings) {
    for (const [meant, typings] of Object.entries(spellings)) {
        typings.forEach(typed => assert.equal(read(typed), meant, typed));
    }
}

test('hours are read however they are written', () => {
    assertReads(spansOf, {
        '17:00-22:00': [
            '5-10pm',
            '5 PM – 10 PM',
            '17:00-22:00',
            '17-22',
            '1700-2200',
            '17h—22h',
            'from 5 p.m. till 10',
        ],
        '11:30-14:00 18:00-02:00': [
            '11:30-2pm, 6pm-2',
            '11.30 to 14.00 and 18h00 to 2h00',
            '11:30a-2p; 6p-2a,',
            '11:30am - 2pm 6pm - 2am',
            '11:30-14/18-02',
            '11:30-14:00 + 18:00-02:00',
        ],
        '16:00-00:00': ['4pm-12', '4pm-12am', '4pm-00:00'],
        '07:00-12:00': ['7am-12pm', '7-noon', '07:00-12:00', '07:00-12 PM'],
        '12:00-00:00': ['Noon to Midnight', '12:00-24:00', '12pm-12am', '１２：００－００：００'],
        '00:00-00:00': ['24 hours', 'Open 24 hours', '24/7'],
        '': ['', ' Closed ', 'Closed.', '–'],
    });
});

test('hours that could mean two things, or nothing, are refused with the cause', () => {
    for (const typed of [
        '9-5',
        '11-2am',
        '5 to midnight',
        '10:00-12:00',
        '11am-12',
        '09:00-5:00',
        '17:00-10:30',
        '18:00-12:00',
        '05:00-10:00 PM',
        '5 PM-09:00',
    ]) {
        assert.throws(() => readDayHours(typed), /could be morning or evening/, typed);
    }
    for (const typed of ['5pm-12pm', '6-12pm', '12am-10pm', '17:00-12:00 PM']) {
        assert.throws(() => readDayHours(typed), /could be noon or midnight/, typed);
    }
    for (const typed of ['late', '5pm', '25:00-26:00', '5:75pm-9pm', '13am-2pm', '1-2-3']) {
        assert.throws(() => readDayHours(typed), /such as/, typed);
    }
});

test('a day is read however it is written, unless its month is in doubt', () => {
    assertReads(typed => readDate(typed, THURSDAY), {
        '2027-01-15': [
            '2027-01-15',
            '2027/1/15',
            'jan 15',
            '15 January',
            'January 15th, 2027',
            'Fri, Jan 15',
            '1/15',
            '15.1.2027',
            '15-01-27',
        ],
        '2027-01-08': ['tomorrow', 'Friday', 'fri'],
        '2027-01-05': ['Jan 5', 'Tue, Jan 5'],
        '2027-01-01': ['Jan 1'],
        '2027-12-31': ['Dec 31', '12/31'],
        '2027-11-20': ['Nov 20', '20.11.'],
        [THURSDAY]: ['today', 'tonight', 'Thursday', 'Jan 7'],
    });
    assert.throws(() => readDate('3/4/2027', THURSDAY), /either number could be the month/);
    assert.throws(() => readDate('Mon, Jan 15', THURSDAY), /is a Friday/);
    for (const typed of ['', 'March', 'Feb 30', '2027-13-45', 'soon', 'Jan 15 - Jan 20', 'not Friday', 'Friday 7pm']) {
        assert.throws(() => readDate(typed, THURSDAY), /Enter a day/, typed);
    }
});

test('links, phone numbers and positions are taken as they are pasted', () => {
    assertReads(tidyLink, {
        'https://owl.example/Menu': ['owl.example/Menu', ' HTTPS://owl.example/Menu\u200b'],
        'data:text/html,x': ['data:text/html,x'],
    });
    assertReads(tidyPhone, {
        '+1 (415) 555-0123': ['\u202a+1\u00a0(415) 555\u20110123\u202c', 'Tel: +1 (415) 555–0123'],
    });
    assertReads(typed => formatPoint(readPoint(typed)), {
        '40.5, -73.25': [
            '40.5,-73.25',
            '(40.5, −73.25)',
            '40.5 -73.25',
            '40,5; -73,25',
            '40,5 -73,25',
            '40.5° N, 73.25° W',
            `40°30'0"N 73°15'0"W`,
        ],
    });
    assert.throws(() => readPoint('140, 20'), /latitude and then the longitude/);
});

test('whatever a form shows is read back unchanged', () => {
    const time = fc.nat(1439).map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
    const degrees = limit => fc.double({min: -limit, max: limit, noNaN: true}).map(value => value + 0);
    check(
        fc.property(fc.array(fc.record({opens: time, closes: time}, {noNullPrototype: true})), spans =>
            assert.deepEqual(readDayHours(spans.map(formatHoursRow).join(', ')), spans),
        ),
    );
    check(
        fc.property(fc.integer({min: -900, max: 900}), days => {
            const date = addDays(THURSDAY, days);
            assert.equal(readDate(formatDate(date), THURSDAY), date);
        }),
    );
    check(
        fc.property(degrees(90), degrees(180), (lat, lng) =>
            assert.deepEqual(readPoint(formatPoint({lat, lng})), {lat, lng}),
        ),
    );
});

test('any text is read or refused, and never crashes a reader', () => {
    const pieces = fc.constantFrom(
        ...'0 1 12 24 99 2027 : . / - , am pm to Jan Fri noon ago in years N'.split(' '),
        ' ',
    );
    check(
        fc.property(fc.array(pieces), typed => {
            for (const read of [readDayHours, readDate, readPoint]) {
                try {
                    assert.ok(read(typed.join(''), THURSDAY));
                } catch (error) {
                    assert.equal(error.code, 'INVALID_INPUT');
                }
            }
        }),
    );
});
