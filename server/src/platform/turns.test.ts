import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTick} from 'node:timers/promises';
import {countBy, mapValues, range} from 'es-toolkit';
import fc from 'fast-check';
import {SEEDED} from '../../test/arbitraries';
import {eventually} from '../../test/eventually';
import {createTurns} from './turns';

/** Work that ends when it is told to. */
function heldWork() {
    const started = [];
    return {started, work: () => new Promise(finish => started.push(finish))};
}

async function settle() {
    await nextTick();
    await nextTick();
}

test('each caller is served in order, within their share, and refused only past it', async () => {
    const anyCall = fc.record({caller: fc.constantFrom('ana', 'ben'), ticks: fc.nat(2), fails: fc.boolean()});
    await fc.assert(
        fc.asyncProperty(fc.array(anyCall, {maxLength: 16, size: 'max'}), async calls => {
            const inTurn = createTurns({atOnce: 2, waiting: 4});
            const [running, served] = [{ana: 0, ben: 0}, []];
            let most = 0;
            const serve = async ({caller, ticks, fails}, index) => {
                served.push({caller, index});
                most = Math.max(most, ++running[caller]);
                for (let tick = 0; tick < ticks; tick++) {
                    await nextTick();
                }
                running[caller]--;
                assert.ok(!fails);
            };
            await Promise.allSettled(calls.map((call, index) => inTurn(call.caller, () => serve(call, index))));

            const counts = list => countBy(list, ({caller}) => caller);
            assert.ok(most <= 2);
            assert.deepEqual(
                counts(served),
                mapValues(counts(calls), count => Math.min(count, 6)),
            );
            const order = served.filter(({caller}) => caller === 'ana').map(({index}) => index);
            assert.deepEqual(
                order,
                order.toSorted((a, b) => a - b),
            );
        }),
        SEEDED,
    );
});

test('work that never waits forms a line too', async () => {
    const inTurn = createTurns({atOnce: 2, waiting: 100});
    let served = 0;
    // As requests do that arrive together, each runs to its end before the next is looked at.
    range(20).forEach(() => setImmediate(() => inTurn('ana', async () => served++)));
    await nextTick();
    assert.equal(served, 3);
    await eventually(() => served === 20);
});

test('slow work gives up its turn, until too much of it is unfinished', async () => {
    const inTurn = createTurns({atOnce: 1, waiting: 9, slow: {afterMs: 1, atOnce: 3}});
    const {started, work} = heldWork();
    range(10).forEach(() => inTurn('campus', work));
    await eventually(() => started.length >= 3);
    started[0]();
    await eventually(() => started.length >= 4);
    range(3).forEach(() => inTurn('campus', work));
    await assert.rejects(inTurn('campus', work), {code: 'RATE_LIMITED', retryAfterSeconds: 1});
    assert.equal(started.length, 4);
});

test('a flood rests three times as long as it works and has its refusals spaced out, and a later burst doesn’t', async ({
    mock,
}) => {
    mock.timers.enable({apis: ['setTimeout', 'Date']});
    mock.method(performance, 'now', () => Date.now());
    const inTurn = createTurns({atOnce: 1, waiting: 3});
    const {started, work} = heldWork();
    let refused = 0;
    async function after(ms) {
        await settle();
        mock.timers.tick(ms);
        await settle();
        return {started: started.length, refused};
    }

    range(104).forEach(() => inTurn('ana', work).catch(() => refused++));
    assert.deepEqual(await after(10), {started: 1, refused: 2});
    started[0]();
    assert.deepEqual(await after(29), {started: 1, refused: 7});
    assert.deepEqual(await after(1), {started: 2, refused: 8});
    for (const turn of [1, 2]) {
        started[turn]();
        await after(1);
    }

    range(3).forEach(() => inTurn('ana', work));
    assert.equal((await after(10)).started, 4);
    started[3]();
    assert.equal((await after(0)).started, 5);
});

test('a crowd at one address keeps its pace, however long its line lasts', async ({mock}) => {
    mock.timers.enable({apis: ['setTimeout', 'Date']});
    mock.method(performance, 'now', () => Date.now());
    const inTurn = createTurns({atOnce: 1, waiting: 3, slow: {afterMs: 20, atOnce: 9}});
    const {started, work} = heldWork();
    Promise.allSettled(range(9).map(() => inTurn('campus', work)));
    mock.timers.tick(15);
    started[0]();
    await settle();
    mock.timers.tick(5);
    await settle();
    assert.equal(started.length, 2);
});
