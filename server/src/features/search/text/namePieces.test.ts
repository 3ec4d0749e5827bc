import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SEEDED} from '../../../../test/arbitraries';
import {indexOf, lookedUp} from '../../../../test/placeIndex';
import {swapped} from '../../../platform/text/spelling';
import {slippedPiece} from './namePieces';

function isFound(name, typed) {
    const index = indexOf([{id: 'a', name}]);
    const {among, passes} = slippedPiece(index, typed);
    return lookedUp(index, among).some(passes);
}

test('any piece of a name is found with any one slip, and not with two', () => {
    const letters = (minLength, maxLength) => fc.string({unit: fc.constantFrom(...'abcde'), minLength, maxLength});
    const property = fc.property(letters(0, 3), letters(7, 16), letters(0, 3), fc.nat(), (before, piece, rest, n) => {
        const at = n % piece.length;
        const [head, tail, name] = [piece.slice(0, at), piece.slice(at + 1), before + piece + rest];
        for (const typed of [head + tail, `${head}z${tail}`, `${head}z${piece.slice(at)}`, swapped(piece, at)]) {
            assert.deepEqual([isFound(name, typed), isFound(name, `y${typed}y`)], [true, false], typed);
        }
    });
    fc.assert(property, SEEDED);
});

test('a slip may cross a space, but a digit never slips', () => {
    assert.deepEqual(
        ['pier39gril', 'pier38grill'].map(typed => isFound('Pier 39 Grill', typed)),
        [true, false],
    );
});
