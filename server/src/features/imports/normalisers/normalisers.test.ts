import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readableCase} from './capitals';
import {readCuisines} from './cuisines';
import {readDate} from './dates';
import {classifyFoodPlace, isClosedDown} from './eligibility';
import {readHours} from './hours';
import {readPriceLevel} from './price';

const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

function week(text) {
    const days = {};
    for (const {weekday, opens, closes} of readHours(text).hours) {
        days[`${opens}-${closes}`] = (days[`${opens}-${closes}`] ?? '') + DAYS[weekday];
    }
    return days;
}

test('hours read as their tagger meant them', () => {
    const expected = {
        'Mo-Fr 17:00-02:00; Sa-Su 12:00-02:00': {'17:00-02:00': 'MoTuWeThFr', '12:00-02:00': 'SuSa'},
        'Mo-Su 16:00-26:00': {'16:00-02:00': 'SuMoTuWeThFrSa'},
        'We-Mo 17:00-22:00': {'17:00-22:00': 'SuMoWeThFrSa'},
        '24/7': {'00:00-00:00': 'SuMoTuWeThFrSa'},
        'Mo-Su,PH 10:00-23:00': {'10:00-23:00': 'SuMoTuWeThFrSa'},
        'Sa 18:00-02:00; Su closed': {'18:00-02:00': 'Sa'},
        'Mo-We 8:00-14:00; Tu off; PH 10:00-12:00; Dec 25 off; Nov Th[4] off': {'08:00-14:00': 'MoWe'},
        'Mo 11:00-14:00 open "Lunch", Mo-Tu 17:00-21:00+': {'11:00-14:00': 'Mo', '17:00-21:00': 'MoTu'},
        'Mo 11:00-16:00 "cafe"||Mo 15:00-23:00 "bar"': {'11:00-23:00': 'Mo'},
        'We 17:00-20:00; Th 11:30-14:30; 17:00-20:45': {'17:00-20:00': 'We', '11:30-14:30': 'Th', '17:00-20:45': 'Th'},
        'Mo 11:30-14:30; Mo-Tu 17:00-22:00': {'11:30-14:30': 'Mo', '17:00-22:00': 'MoTu'},
        'Mo-Tu 08:00-14:00; Tu 17:00-22:00': {'08:00-14:00': 'Mo', '17:00-22:00': 'Tu'},
        'Mon-Tue 9am-5pm\r\nSat noon-midnight': {'09:00-17:00': 'MoTu', '12:00-00:00': 'Sa'},
        'Mon 9am-5pm | Sat 10am-2pm': {'09:00-17:00': 'Mo', '10:00-14:00': 'Sa'},
        'Monday to Tuesday 9:00 AM – 5:00 PM; sat 10am-2am': {'09:00-17:00': 'MoTu', '10:00-02:00': 'Sa'},
    };
    for (const [text, days] of Object.entries(expected)) {
        assert.deepEqual(week(text), days, text);
    }
});

test('hours that would need a guess are unknown', () => {
    const unclear = [
        '"by appointment"',
        'Mo-Fi 07:00-18:00',
        'Mo-Fr open',
        'We; Th',
        'Mo-Fr 9-5',
        'Mo-Fr 9:00-5:00',
        'Mo-Fr 11:00-10:00',
        'Mon-Fri 5-10pm',
        'Mo-Su 10:00-sunset',
        'week 01-53/2 Mo 10:00-22:00',
    ];
    for (const text of unclear) {
        assert.deepEqual(readHours(text), {hours: [], hoursRules: []}, text);
    }
});

test('dates mean the same however they are spelled', () => {
    for (const [one, other] of [
        ['Nov 01 - Mar 31 off', 'Nov-Mar closed'],
        ['Dec 24-26 off', 'Dec 24-Dec 26: off'],
        ['Dec 24,25 off', 'Dec 24 off, Dec 25 off'],
        ['December 25 closed', 'Dec 25 off'],
        ['2027 Dec 20-Jan 5 off', '2027 Dec 20-2028 Jan 05 off'],
        ['Apr-May Su[1] off', 'Apr Su[1],May Su[1] off'],
        ['holidays closed; SH 10:00-12:00', 'PH off'],
        ['Dec 25 off; Oct-Mar 12:00-18:00', 'Oct-Mar 12:00-18:00; Dec 25 off'],
    ]) {
        const read = readHours(`Mo-Su 10:00-22:00; ${one}`);
        assert.deepEqual(read, readHours(`Mo-Su 10:00-22:00; ${other}`), one);
        assert.notDeepEqual(read.hoursRules, [], one);
    }
});

test('any week written a day at a time reads back the same', () => {
    const time = hour => `${String(hour % 24).padStart(2, '0')}:30`;
    const day = fc.option(fc.record({opens: fc.integer({min: 0, max: 23}), length: fc.integer({min: 1, max: 17})}));
    fc.assert(
        fc.property(
            fc.array(day, {minLength: 7, maxLength: 7}),
            fc.constantFrom('; ', ';', ', '),
            (days, separator) => {
                const rows = days.flatMap((span, weekday) =>
                    span ? {weekday, opens: time(span.opens), closes: time(span.opens + span.length)} : [],
                );
                const text = rows.map(row => `${DAYS[row.weekday]} ${row.opens}-${row.closes}`).join(separator);
                assert.deepEqual(readHours(text).hours, rows);
            },
        ),
        {seed: 7},
    );
});

test('any jumble of words gives valid hours or none', () => {
    const word = fc.constantFrom(
        ...DAYS,
        '-',
        ',',
        ';',
        ' ',
        '09:00',
        '24:00',
        '47:59',
        '99:00',
        'off',
        '"',
        '+',
        'PH',
        'Dec',
        ' 24',
        'easter',
        '[1]',
    );
    const clock = /^([01]\d|2[0-3]):[0-5]\d$/;
    fc.assert(
        fc.property(fc.array(word), words =>
            readHours(words.join('')).hours.every(row => clock.test(row.opens) && clock.test(row.closes)),
        ),
        {seed: 7, numRuns: 500},
    );
});

test('cuisines map onto the tidy list, and an unknown one is dropped', () => {
    assert.deepEqual(readCuisines({cuisine: 'sushi;garlic; Tex-Mex'}), ['sushi', 'japanese', 'mexican']);
    assert.deepEqual(readCuisines({cuisine: 'FISH & CHIPS/Hamburgers, Thai food'}), [
        'fish_and_chips',
        'burger',
        'thai',
    ]);
    assert.deepEqual(readCuisines({amenity: 'cafe', 'diet:vegan': 'only'}), ['vegan', 'coffee']);
    assert.deepEqual(readCuisines({cuisine: 'American (New), Pizza Place\nSalad Bars'}), [
        'american',
        'pizza',
        'salad',
    ]);
    assert.deepEqual(readCuisines({amenity: 'restaurant', cuisine: 'South American; french_fries'}), []);
});

test('a price is a level in digits, signs or words, or else unknown', () => {
    assert.deepEqual(['1', '2,0', '$$$', '€€€€', 'Moderate', 'VERY_EXPENSIVE'].map(readPriceLevel), [1, 2, 3, 4, 2, 4]);
    assert.deepEqual(new Set(['0', '-1', '5', '$15', '$-$$', '2.5', ''].map(readPriceLevel)), new Set([null]));
});

test('capitals become readable, and initials stay', () => {
    const names = [
        "McDonald's",
        "O'Farrell St",
        'House of BBQ',
        'Tropisueño',
        'KFC',
        'AT&T Park, 3rd Floor',
        'The A16 Bar',
    ];
    assert.deepEqual(
        names.map(name => readableCase(name.toUpperCase())),
        names,
    );
    assert.equal(readableCase('eatSA'), 'eatSA');
});

test('a date is read as far as it is certain, however a spreadsheet or a portal wrote it', () => {
    const spellings = {
        '2025-06-30': [
            '2025-06-30T09:00:00',
            '2025/6/30',
            '20250630',
            '45838',
            '45838,5',
            '1751241600',
            '1751241600000',
        ],
        '2025-07-30': ['July 30, 2025', '30JUL2025', '30 July 2025', '7/30/2025', '30.07.2025'],
        '2025-06': ['2025-06'],
        '2025': ['2025', '01/02/2025', '6/30/25 9:00', '12/30/25', '30.6.25', '30-Jun-25'],
        unknown: ['25/06/30', 'last June', '0', ''],
    };
    for (const [date, texts] of Object.entries(spellings)) {
        texts.forEach(text => assert.equal(readDate(text) ?? 'unknown', date, text));
    }
});

test('closed down means gone for good', () => {
    const closed = tags => isClosedDown(tags, '2027-01-07');
    assert.ok(
        [
            {name: 'Chez Ami (closed)'},
            {'disused:amenity': 'cafe'},
            {status: 'Out of Business'},
            {end_date: '2025'},
            {end_date: '06/30/2019'},
            {end_date: '2027-01-02T00:00:00.000'},
            {status: 'OUT_OF_BUSINESS'},
            {description: 'PERMANENTLY CLOSED'},
        ].every(closed),
    );
    assert.ok(
        ![
            {amenity: 'cafe', 'disused:amenity': 'bank'},
            {opening_hours: 'closed'},
            {name: 'Never Closed'},
            {result: 'Closed'},
            {note: 'The patio is permanently closed'},
            {note: 'Permanently closed?'},
            {end_date: '01/01/1900'},
            {end_date: '0001-01-01'},
            {end_date: '9999-12-31'},
            {end_date: '12/31/2027'},
        ].some(closed),
    );
});

function assertVerdicts(expected, fromOsm = false) {
    for (const [verdict, rows] of Object.entries(expected)) {
        for (const row of rows) {
            const tags = typeof row === 'string' ? {name: row} : row;
            assert.equal(classifyFoodPlace(tags, fromOsm), verdict, JSON.stringify(row));
        }
    }
}

test('OpenStreetMap’s amenity is believed whatever the name, unless the public can’t go in', () => {
    assertVerdicts(
        {
            yes: [
                {amenity: 'bar', name: 'Elm Liquor Store'},
                {amenity: 'cafe', shop: 'bakery', access: 'customers'},
            ],
            no: [
                {shop: 'bakery', name: 'Elm Cafe'},
                {amenity: 'restaurant', access: 'private'},
            ],
        },
        true,
    );
});

test('a table’s kind or cuisine outweighs its name', () => {
    assertVerdicts({
        yes: [
            {kind: 'Grocery and Restaurant'},
            {kind: 'Retail Food Establishment'},
            {kind: 'Takeaway/sandwich shop', name: 'Elm Market'},
            {cuisine: 'American', name: 'The Grocery'},
        ],
        no: [
            {kind: 'Daycare'},
            {kind: 'Retailers - other', name: 'Elm Deli'},
            {kind: 'Caring Premises'},
            {amenity: 'bank'},
        ],
    });
});

test('with no kinds, only a name that no restaurant would have is refused', () => {
    assertVerdicts({
        yes: [
            'Old School Cafe',
            'Church’s Chicken',
            'Cinco Taqueria & Grocery',
            'Elm Market Café',
            'Market Street Gyros',
            'Seniore’s',
            'Senior Taco',
            'Hospitality House',
            'Pomelo on Church',
            'Employees Only',
            'Meat & Three',
        ],
        perhaps: [
            'Elm Market #2',
            'Elm Liquors',
            'The Grocery',
            'Elm Catering, LLC',
            'Alder Yacht Club',
            'Alder Cinema',
            'Alder School, The',
            'Elm Street Shell',
        ],
        no: [
            'Alder Elementary School',
            'First Baptist Church',
            'Chevron Stations Inc. #1512',
            '7-ELEVEN, STORE 22-330B',
            'Elm Senior Meals',
            'Elm Food Mart',
            'Elm Super Market',
            'Elm Produce #7',
            'Alder Hotel - 2nd Floor Pantry',
        ],
    });
});
