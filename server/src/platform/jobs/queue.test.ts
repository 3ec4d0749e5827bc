import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {createTestDatabase} from '../../../test/database';
import {enqueue, startJobs} from './queue';

test('a job that ends as its server stops is recorded as done, so no other server repeats it', async t => {
    const {db, url, drop} = await createTestDatabase();
    t.after(drop);
    const progress = new EventEmitter();
    const job = {
        name: 'slow',
        run() {
            progress.emit('started');
            return once(progress, 'stopping');
        },
    };
    let stop;
    const context = {
        settings: {DATABASE_URL: url},
        clock: {now: () => new Date()},
        features: [{jobs: [job]}],
        onClose: close => (stop = close),
    };
    await startJobs(context);
    await Promise.all([once(progress, 'started'), enqueue(context, db, job)]);

    const stopped = stop();
    setTimeout(() => progress.emit('stopping'), 200);
    await stopped;

    assert.deepEqual(await db('graphile_worker.jobs').pluck('task_identifier'), []);
});
