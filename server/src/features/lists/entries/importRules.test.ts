import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MAX_LIST_NOTE_LENGTH} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import fc from 'fast-check';
import {importSteps} from './importRules';

const item = fc.record({
    name: fc.constantFrom('Joe’s', 'JOES', 'Lucali', 'constructor'),
    address: fc.constantFrom(null, '1 Elm St'),
    note: fc.constantFrom(null, 'one', 'two', 'x'.repeat(MAX_LIST_NOTE_LENGTH - 1)),
    restaurantId: fc.constantFrom(null, null, 'a', 'b'),
});
const imports = fc.array(fc.tuple(fc.constantFrom('ana', 'ben'), fc.array(item, {maxLength: 6})), {maxLength: 5});

function imported(list, items, addedBy) {
    const {added, changed, resolvedIds} = importSteps(items, list, addedBy);
    const kept = list.filter(({id}) => !resolvedIds.includes(id));
    return [
        ...kept.map(entry => changed.find(({id}) => id === entry.id) ?? entry),
        ...added.map(entry => ({...entry, id: randomUUID(), addedBy})),
    ];
}

test('whoever imports what, no place is there twice, nobody loses a note, and a repeat changes nothing', () => {
    const holds = fc.property(imports, files => {
        let list = [];
        for (const [userId, items] of files) {
            const next = imported(list, items, userId);
            const placeIds = compact(next.map(entry => entry.restaurantId));
            assert.deepEqual(placeIds, uniq(placeIds));
            for (const {addedBy, note} of list.filter(entry => entry.note)) {
                assert.ok(
                    next.some(
                        entry =>
                            entry.addedBy === addedBy && note.split('\n\n').every(part => entry.note.includes(part)),
                    ),
                );
            }
            assert.ok(next.every(entry => entry.note.length <= MAX_LIST_NOTE_LENGTH));
            assert.deepEqual(imported(next, items, userId), next);
            list = next;
        }
    });
    fc.assert(holds, {seed: 21, numRuns: 500});
});

test('a note on what a friend has already added is kept on a name', () => {
    for (const restaurantId of ['a', null]) {
        const lucali = note => [{name: 'Lucali', note, restaurantId}];
        const bens = imported([], lucali('Cash only'), 'ben');
        const afterAnas = note => imported(bens, lucali(note), 'ana').map(entry => [entry.addedBy, entry.note]);
        assert.deepEqual(afterAnas('Go at 4'), [
            ['ben', 'Cash only'],
            ['ana', 'Go at 4'],
        ]);
        assert.deepEqual([...afterAnas(null), ...afterAnas('Cash only')], Array(2).fill(['ben', 'Cash only']));
    }
});
