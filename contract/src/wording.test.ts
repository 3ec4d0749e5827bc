import assert from 'node:assert/strict';
import {test} from 'node:test';
import {countOf, formatRating, nearDayLabel} from './wording';

test('only one of a thing is singular, and thousands are grouped', () => {
    assert.deepEqual(
        [0, 1, 2, 1200].map(count => countOf(count, 'photo')),
        ['0 photos', '1 photo', '2 photos', '1,200 photos'],
    );
    assert.deepEqual(
        [1, 3].map(count => countOf(count, 'person', 'people')),
        ['1 person', '3 people'],
    );
});

test('only today and the days beside it have a word', () => {
    assert.deepEqual([-2, -1, 0, 1, 2].map(nearDayLabel), [undefined, 'Yesterday', 'Today', 'Tomorrow', undefined]);
});

test('an average is rounded once, and a half goes up', () => {
    assert.deepEqual([50 / 13, 87 / 20, 4, 4.95].map(formatRating), ['3.8', '4.4', '4.0', '5.0']);
    for (let count = 1; count <= 200; count++) {
        for (let total = count; total <= 5 * count; total++) {
            const tenths = Math.floor((20 * total + count) / (2 * count));
            assert.equal(formatRating(total / count), `${Math.floor(tenths / 10)}.${tenths % 10}`);
        }
    }
});
