import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {slippedPiece} from './namePieces';

const isLikeAny = (text, patterns) => patterns.some(pattern => new RegExp(pattern.replaceAll('%', '.*')).test(text));

test('whatever a text with a slip may mean, it has one of the parts that are looked for first', () => {
    for (const length of range(4, 17)) {
        const {pieces, values} = slippedPiece('abcdefghijklmnop'.slice(0, length));
        for (const correction of values.corrections) {
            const name = correction.replace(/[%_]/g, 'z');
            assert.ok(isLikeAny(name, pieces) && isLikeAny(name, values.wholeParts), name);
        }
    }
});
