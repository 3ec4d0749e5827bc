import assert from 'node:assert/strict';
import {test} from 'node:test';
import {attempt} from 'es-toolkit';
import fc from 'fast-check';
import {MAX_CLIENT_ID_LENGTH, MAX_MESSAGE_LENGTH, outgoingMessageSchema, parse, readOutgoingMessage} from '../..';

const around = (limit, unit) => fc.integer({min: limit - 1, max: limit + 1}).map(length => unit.repeat(length));
const awkward = fc.constantFrom('a', ' ', '\n', '\0', '\u200b', '\u202e', '\x1b', '\ud83c', '🍜');
const text = fc.array(awkward, {maxLength: 4}).map(units => units.join(''));
const mostly = (...usual) =>
    fc.oneof({weight: 6, arbitrary: fc.oneof(...usual)}, text, fc.constantFrom(undefined, null, 7, ['a'], {}));

test('the quick way of reading a message frame accepts and refuses just what its schema does', () => {
    const frames = fc.record({
        type: fc.constant('message'),
        clientId: mostly(fc.uuid(), around(MAX_CLIENT_ID_LENGTH, 'x')),
        conversationId: mostly(fc.uuid(), fc.mixedCase(fc.uuid())),
        body: mostly(text, fc.string(), around(MAX_MESSAGE_LENGTH, 'x'), around(MAX_MESSAGE_LENGTH, '🍜')),
        placeId: mostly(fc.constant(undefined), fc.uuid()),
    });
    fc.assert(
        fc.property(frames, frame =>
            assert.deepEqual(
                attempt(() => readOutgoingMessage(frame)),
                attempt(() => parse(outgoingMessageSchema, frame)),
            ),
        ),
        {seed: 13, numRuns: 2000},
    );
});
