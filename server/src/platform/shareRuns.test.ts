import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../test/eventually';
import {shareRuns} from './shareRuns';

test('calls made during a run share the next one, which follows even a failure', async () => {
    const runs = [];
    const call = shareRuns(() => new Promise((resolve, reject) => runs.push({resolve, reject})));
    const early = Promise.allSettled([call(), call()]);
    await eventually(() => runs.length === 1);

    const late = Promise.allSettled([call(), call()]);
    runs[0].reject(new Error('Away'));
    await eventually(() => runs.length === 2);
    runs[1].resolve();

    const outcomes = [...(await early), ...(await late)].map(({status}) => status);
    assert.deepEqual([outcomes, runs.length], [['rejected', 'rejected', 'fulfilled', 'fulfilled'], 2]);
});
