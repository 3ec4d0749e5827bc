import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SEEDED} from '../../../../test/arbitraries';
import {normaliseWebsite, readPhone, readWebsite} from './contacts';

const BROOKLYN = {lat: 40.67, lng: -73.98};

test('every spelling of a phone number gives the same one', () => {
    const spellings = [
        '+1-718-555-0123',
        '(718) 555‐0123',
        '718.555.0123',
        '7185550123.0',
        'Tel: 1 718 555 0123',
        '+1 718 5550123;+1 718 5550199',
        '555-0199, 718-555-0123',
    ];
    for (const phone of spellings) {
        assert.equal(readPhone({phone}, BROOKLYN), '+17185550123', phone);
    }
    assert.equal(readPhone({'contact:phone': '030 / 1234567'}, {lat: 52.52, lng: 13.4}), '+49301234567');
});

test('a number that could not be dialled is unknown', () => {
    for (const phone of ['555-0123', '7.18555E+09', '+1 718 555 012 345', 'ask at the bar']) {
        assert.equal(readPhone({phone}, BROOKLYN), null, phone);
    }
});

test('a website keeps http or https, and gains a scheme that was left out', () => {
    assert.equal(readWebsite({website: 'http://example.com/a,b;c'}), 'http://example.com/a,b;c');
    assert.equal(readWebsite({website: 'www.example.com; www.example.org'}), 'https://www.example.com');
    assert.equal(readWebsite({website: 'none yet', url: 'HTTPS://example.com'}), 'https://example.com');
});

test('no other kind of link is ever kept', () => {
    const others = ['data:text/html,hello', 'ftp://example.com', 'chef@example.com', 'https://bank.test@example.com'];
    assert.deepEqual(others.map(normaliseWebsite), [null, null, null, null]);
    const pieces = fc.constantFrom('http', 's', 'tel', 'data', ':', '//', '\\', '@', 'example.com', ' ', ';', '#');
    const property = fc.property(fc.array(pieces), parts => {
        assert.match(normaliseWebsite(parts.join('')) ?? 'https://none', /^https?:\/\/[^@\s/]/);
    });
    fc.assert(property, {...SEEDED, numRuns: 500});
});
