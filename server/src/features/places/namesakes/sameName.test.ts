import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {nameKey} from '../../../platform/text/foldName';
import {isSameName, sharedPart} from './sameName';

test('a name is the same as the ways in which a permit list writes it', () => {
    const pairs = [
        ['Joe’s Pizza', "Joe's Pizza, Inc."],
        ['Joe’s Pizza', 'JOES PIZZERIA L.L.C.'],
        ['Alder Co', 'Alder Company'],
        ['Burger Duke', 'Burger Duke #0545'],
        ['Burger Duke', 'Burger Duke 3684'],
        ['Burger Duke', 'Burger Duke, Store No. 22-31A'],
        ['The Anchor', 'Anchor, The'],
        ['The Anchor', 'Anchor Bar and Restaurant Ltd'],
        ['Salt & Smoke', 'Salt and Smoke'],
        ['R&G', 'R + G'],
        ['Marlow', 'Marlow’s'],
        ['Marlow', 'Ristorante Marlow'],
        ['Marlow Restaurant', 'Marlow Rest.'],
        ['Lotus', 'Lotus Vietnamese Cuisine #2'],
        ['Boathouse Cafe and Bar', 'Boat House Caffè'],
        ['Chop Sticks Up', 'ChopsticksUp'],
        ['Cafe 21', 'The Café 21, LLC'],
    ];
    assert.deepEqual(
        pairs.filter(([one, other]) => !isSameName(one, other)),
        [],
    );
});

test('neighbours that only share some words are not the same', () => {
    const pairs = [
        ['Sam’s Tavern', 'Sam’s Grill'],
        ['Burger Duke #2', 'Burger Duke #3'],
        ['Pier 23', 'Pier 39'],
        ['Golden Star Restaurant', 'Golden King Restaurant'],
        ['Lotus', 'Lotus Garden'],
        ['Cafe', 'Cafe 21'],
        ['Pizza Bar', 'Pizza'],
        ['The Company', 'The Corporation'],
        ['🍕', '🌮'],
        ['', 'Lotus'],
    ];
    assert.deepEqual(
        pairs.filter(([one, other]) => isSameName(one, other)),
        [],
    );
});

test('the rule holds both ways round, and the part that is looked up misses no name that it accepts', () => {
    const word = fc.constantFrom('Joe', 'Joe’s', 'the', '&', 'and', 'Inc.', 'Bar', 'Pizzeria', '#2', 'Boat', 'house');
    const name = fc
        .array(fc.tuple(word, fc.constantFrom(' ', ' ', '', '-')), {minLength: 1, maxLength: 3})
        .map(parts => parts.flat().join(''));
    fc.assert(
        fc.property(name, name, (one, other) => {
            const same = isSameName(one, other);
            assert.equal(isSameName(other, one), same);
            assert.ok(same ? nameKey(other).includes(sharedPart(one)) : nameKey(other) !== nameKey(one));
        }),
        {seed: 7, numRuns: 5_000},
    );
});
