import assert from 'node:assert/strict';
import {test} from 'node:test';
import {factsOf, findContradiction} from '@sevenish/contract';
import {intersection} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../../../test/arbitraries';
import {FACT_TAGS, readCheckedOn, readFacts} from './facts';

function assertFacts(cases) {
    for (const [tags, ...expected] of cases) {
        const read = readFacts(tags);
        assert.deepEqual([factsOf(read), read.unreadable], [expected, false], JSON.stringify(tags));
    }
}

test('step-free is yes, partly, no or unknown', () => {
    assertFacts([
        [{wheelchair: 'yes'}, 'step_free'],
        [{wheelchair: 'no'}, 'no_step_free'],
        [{wheelchair: 'limited'}, 'partly_step_free'],
        [{}],
    ]);
    assert.deepEqual(readFacts({wheelchair: 'limited'}), {
        amenities: ['partly_step_free'],
        lacks: [],
        unreadable: false,
    });
});

test('a bar serves alcohol unless it says otherwise, and a place where you bring your own does not', () => {
    assertFacts([
        [{amenity: 'bar'}, 'alcohol'],
        [{amenity: 'pub', 'drink:liquor': 'no'}, 'alcohol'],
        [{amenity: 'bar', alcohol: 'no'}, 'no_alcohol'],
        [{amenity: 'bar', cocktails: 'non-alcoholic'}, 'no_alcohol'],
        [{amenity: 'restaurant', alcohol: 'bring_your_own_bottle'}, 'no_alcohol'],
        [{'drink:wine': 'byob', 'drink:beer': 'byob'}, 'no_alcohol'],
        [{'drink:wine': 'byob', 'drink:beer': 'draught'}, 'alcohol'],
        [{amenity: 'cafe', 'drink:wine': 'no'}],
        [{kind: 'Juice bar'}],
    ]);
});

test('a diet is all of the menu, some of it or none, and "limited" promises nothing', () => {
    assertFacts([
        [{'diet:vegan': 'only'}, 'vegetarian_only', 'vegan_only'],
        [{'diet:vegan': 'yes', internet_access: 'terminal'}, 'vegetarian', 'vegan'],
        [{'diet:vegan': 'no', 'diet:halal': 'only'}, 'no_vegan', 'halal_only'],
        [{'diet:vegetarian': 'no'}, 'no_vegetarian', 'no_vegan'],
        [{'diet:gluten_free': 'limited'}],
    ]);
});

test('reservations and payment', () => {
    assertFacts([
        [{reservation: 'required'}, 'reservations_required'],
        [{reservation: 'recommended'}, 'reservations'],
        [{reservations: 'Not required'}, 'reservations'],
        [{reservation: 'no'}, 'no_reservations'],
        [{'payment:cash': 'only'}, 'no_cards', 'cash'],
        [{'payment:credit_cards': 'no', 'payment:debit_cards': 'no'}, 'no_cards'],
        [{'payment:credit_cards': 'no'}],
        [{'payment:cash': 'no', 'payment:visa': 'yes'}, 'cards', 'no_cash'],
        [{cash_only: 'TRUE'}, 'no_cards'],
    ]);
});

test('values as maps and tables really give them', () => {
    assertFacts([
        [{outdoor_seating: 'sidewalk;street', delivery: 'Mo-Su 17:00-22:00'}, 'outdoor_seating', 'delivery'],
        [{outdoor_seating: 'no', takeaway: 'only'}, 'no_outdoor_seating', 'takeaway'],
        [{amenities: 'Wi-Fi, patio, Step-free access, cash only'}, 'step_free', 'outdoor_seating', 'no_cards', 'wifi'],
        [{wifi: 'No wifi', dog: 'Not allowed', bar: '0.0'}, 'no_wifi', 'no_dog_friendly'],
        [{delivery: 'No.', takeout: 'f'}, 'no_takeaway', 'no_delivery'],
        [{delivery: 'Not known'}],
    ]);
});

test('a value that means nothing to us is unknown, and says so', () => {
    for (const value of ['maybe', 'ask the staff', 'n/a', 'northside', 'yes/no']) {
        assert.deepEqual(readFacts({outdoor_seating: value}), {amenities: [], lacks: [], unreadable: true}, value);
    }
});

test('no tags make a place both have and lack something', () => {
    const values = fc.constantFrom('yes', 'no', 'only', 'limited', 'required', 'byob', '?');
    const property = fc.property(fc.dictionary(fc.constantFrom(...FACT_TAGS), values, {minKeys: 20}), tags => {
        const read = readFacts(tags);
        assert.deepEqual(intersection(read.amenities, read.lacks), []);
        assert.equal(findContradiction(factsOf(read)), undefined);
    });
    fc.assert(property, SEEDED);
});

test('the check date is the latest real day that has come', () => {
    const read = tags => readCheckedOn(tags, '2027-01-08');
    assert.equal(read({check_date: '2023-01-13', 'check_date:opening_hours': '2026-03-07'}), '2026-03-07');
    assert.equal(read({'survey:date': '2026-11'}), '2026-11-01');
    for (const date of ['2014', '2026-02-30', '2026-13-01', '2062-01-01', 'last week']) {
        assert.equal(read({check_date: date}), null, date);
    }
});
