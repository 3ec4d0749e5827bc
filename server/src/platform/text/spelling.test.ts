import assert from 'node:assert/strict';
import {test} from 'node:test';
import {intersection} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../../test/arbitraries';
import {isOneSlipFrom, keysOf, slipKeys, soundOf, swapped} from './spelling';

test('a word with any one slip is recognised, and shares a key with the word', () => {
    const anyWord = fc.stringMatching(/^[a-z]{4,12}$/);
    const property = fc.property(anyWord, fc.nat(), fc.constantFrom(...'aesz'), (word, position, letter) => {
        const at = position % word.length;
        const [before, after] = [word.slice(0, at), word.slice(at + 1)];
        for (const typed of [
            before + after,
            before + letter + after,
            before + word[at] + letter + after,
            swapped(word, at),
        ]) {
            assert.ok(isOneSlipFrom(typed, word));
            assert.notDeepEqual(intersection(slipKeys(typed), keysOf(word)), []);
        }
        assert.ok(!isOneSlipFrom(letter + word + letter, word));
    });
    fc.assert(property, {...SEEDED, numRuns: 500});
});

test('spellings by ear sound the same, and words with other vowels do not', () => {
    const soundsAlike = pair => new Set(pair.split(' ').map(soundOf)).size === 1;
    const alike = [
        'nite night',
        'krispy crispy',
        'kwik quick',
        'fo pho',
        'tai thai',
        'capucino cappuccino',
        'blu blue',
    ];
    assert.deepEqual([...alike, 'pizza piazza', 'bar beer', 'zzyzx sussex'].filter(soundsAlike), alike);
});
