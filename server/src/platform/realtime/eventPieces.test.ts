import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SEEDED} from '../../../test/arbitraries';
import {createJoiner, cutUp} from './eventPieces';

function joined(pieces) {
    const texts = [];
    pieces.forEach(createJoiner(text => texts.push(text)));
    return texts;
}

test('any texts come back whole, from pieces that all differ and fit a notification', () => {
    const longText = fc
        .tuple(fc.string({unit: 'binary', minLength: 1}), fc.integer({min: 1, max: 3_000}))
        .map(([text, times]) => text.repeat(times));
    fc.assert(
        fc.property(longText, longText, (one, other) => {
            const pieces = [one, one, other].flatMap(cutUp);
            assert.equal(new Set(pieces).size, pieces.length);
            assert.ok(pieces.every(piece => piece.isWellFormed() && Buffer.byteLength(piece) < 8_000));
            assert.deepEqual(joined(pieces), [one, one, other]);
        }),
        SEEDED,
    );
});

test('a listener that arrives in the middle of a text hears only the next', () => {
    assert.deepEqual(joined(['x'.repeat(20_000), 'next'].flatMap(cutUp).slice(1)), ['next']);
});
