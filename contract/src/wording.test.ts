import assert from 'node:assert/strict';
import {test} from 'node:test';
import {countOf, nearDayLabel} from './wording';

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
