import assert from 'node:assert/strict';
import {it} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {groupBy, intersectionBy, partition} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../../test/arbitraries';
import {createBatcher} from './batcher';

const keyOf = item => item[0];

it('writes one item at once, and starts a second write only when enough items wait', async () => {
    const batches = [];
    const batcher = createBatcher(5, batch => nextTurn(batches.push(batch)), {minWaiting: 3, keyOf});
    ['a1', 'b1', 'a2'].forEach(batcher.add);
    assert.deepEqual(batches, [['a1']]);
    ['c1', 'd1', 'e1'].forEach(batcher.add);
    assert.deepEqual(batches, [['a1'], ['b1', 'c1']]);
    await batcher.drained();
    assert.deepEqual(batches, [['a1'], ['b1', 'c1'], ['a2', 'd1', 'e1']]);
});

it('writes each key’s items once and in order, whichever write ends first and whatever is put back', async () => {
    const key = fc.constantFrom(...'abcde');
    const outcomes = fc.array(fc.record({turns: fc.nat(4), busyKey: key}), {size: 'medium'});
    const arrivals = fc.array(fc.tuple(key, fc.boolean()), {size: 'medium'});
    const property = fc.asyncProperty(arrivals, outcomes, async (arriving, [...ends]) => {
        const underWay = new Set();
        const [written, shared] = [[], []];
        async function write(batch) {
            const {turns, busyKey} = ends.shift() ?? {turns: 2};
            shared.push(...intersectionBy(batch, [...underWay].flat(), keyOf));
            underWay.add(batch);
            for (let turn = 0; turn <= turns; turn++) {
                await nextTurn();
            }
            const [putOff, stored] = partition(batch, item => keyOf(item) === busyKey);
            written.push(...stored);
            batcher.putBack(putOff);
            underWay.delete(batch);
        }
        const batcher = createBatcher(3, write, {minWaiting: 2, keyOf});
        const items = arriving.map(([name], index) => name + index);
        for (const [index, [, pauses]] of arriving.entries()) {
            batcher.add(items[index]);
            await (pauses && nextTurn());
        }
        await batcher.drained();
        assert.deepEqual(shared, []);
        assert.deepEqual(groupBy(written, keyOf), groupBy(items, keyOf));
    });
    await fc.assert(property, {...SEEDED, numRuns: 50});
});
