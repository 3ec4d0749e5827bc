import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {noop, once as onlyOnce, range} from 'es-toolkit';
import pg from 'pg';
import {createTestDatabase} from '../../../test/database';
import {eventually} from '../../../test/eventually';
import {enqueue, startJobs} from './queue';

const {db, url, drop} = await createTestDatabase({durable: false});
after(drop);
const clock = {now: () => new Date()};
const queued = () => db('graphile_worker.jobs');
const add = (job, count = 1) => Promise.all(range(count).map(number => enqueue({clock}, db, job, {number})));

/** A job whose every run hangs until it is let go. */
function hanging(name, lane) {
    const gate = new EventEmitter();
    const opened = once(gate, 'open');
    const job = {name, lane, runs: 0, run: () => ++job.runs && opened, letGo: () => gate.emit('open')};
    return job;
}

function quick(name, lane) {
    const job = hanging(name, lane);
    job.letGo();
    return job;
}

/** Gives the function that stops it. */
async function startProcess(t, jobs) {
    const address = new URL(url);
    address.searchParams.set('application_name', jobs[0].name);
    let stop;
    await startJobs({
        settings: {DATABASE_URL: address.href},
        log: {warn: noop},
        features: [{jobs}],
        onClose: close => (stop = onlyOnce(close)),
    });
    t.after(async () => {
        jobs.forEach(job => job.letGo());
        await stop();
        await db('graphile_worker._private_jobs').delete();
    });
    return stop;
}

test('a job that ends as its server stops is recorded as done, so no other server repeats it', async t => {
    const job = hanging('slow');
    const stop = await startProcess(t, [job]);
    await add(job);
    await eventually(() => job.runs);

    const stopped = stop();
    setTimeout(job.letGo, 200);
    await stopped;

    assert.deepEqual(await queued().pluck('task_identifier'), []);
});

const LANES = [undefined, 'mail', 'push', 'media', 'apple'];
for (const lane of LANES) {
    test(`${lane ?? 'database'} jobs run while every other lane hangs, all on three connections`, async t => {
        const free = quick(`free_${lane}`, lane);
        const hung = LANES.filter(other => other !== lane).map(other => hanging(`hung_${other}`, other));
        await Promise.all(hung.map(job => add(job, 25)));
        await startProcess(t, [free, ...hung]);
        await add(free, 25);
        await eventually(() => free.runs === 25);

        assert.deepEqual(
            hung.map(({runs}) => runs),
            [4, 4, 4, 4],
        );
        const connections = await db('pg_stat_activity')
            .whereRaw('datname = current_database()')
            .where({applicationName: free.name});
        assert.ok([2, 3].includes(connections.length), `${connections.length} connections`);

        hung.forEach(job => job.letGo());
        await eventually(async () => (await queued()).length === 0);
        assert.deepEqual(
            hung.map(({runs}) => runs),
            [25, 25, 25, 25],
        );
    });
}

test('an idle process asks for work once a second, and that one question starts all that is due', async t => {
    t.mock.timers.enable({apis: ['setInterval']});
    const jobs = LANES.map(lane => hanging(`later_${lane}`, lane));
    const runAt = new Date(Date.now() + 86_400_000);
    await Promise.all(jobs.map(job => enqueue({clock}, db, job, {}, {runAt})));
    const query = t.mock.method(pg.Client.prototype, 'query');
    const questions = () => query.mock.calls.filter(call => call.arguments[0].name?.startsWith('get_job'));
    async function answered(count) {
        await eventually(() => questions().length >= count);
        await questions().at(-1).result;
        await queued();
    }
    await startProcess(t, jobs);
    await answered(20);

    t.mock.timers.tick(1_000);
    await answered(21);
    assert.equal(questions().length, 21);

    await db('graphile_worker._private_jobs').update({runAt: db.fn.now()});
    t.mock.timers.tick(1_000);
    await eventually(() => jobs.every(({runs}) => runs === 1));
});

test('a dead process’s job is taken over, and a live job of the same age is not', async t => {
    t.mock.timers.enable({apis: ['setInterval']});
    const [live, dead, unrecorded, last] = [hanging('live'), quick('dead'), quick('unrecorded'), quick('last')];
    await startProcess(t, [live, dead, unrecorded, last]);
    const untilRun = (...jobs) =>
        eventually(() => {
            t.mock.timers.tick(2_000);
            return jobs.every(({runs}) => runs);
        });
    await add(live);
    await untilRun(live);
    const [{lockedBy}] = await queued();

    // The second is left when a live process loses its connection just as it takes or ends a job.
    await db.transaction(async trx => {
        const rows = () => trx('graphile_worker._private_jobs');
        for (const [job, holder] of [
            [dead, 'a killed process'],
            [unrecorded, lockedBy],
        ]) {
            await enqueue({clock}, trx, job, {}, {key: job.name});
            await rows().where({key: job.name}).update({lockedBy: holder});
        }
        await rows().update({lockedAt: db.raw(`now() - interval '61 seconds'`)});
    });
    await untilRun(dead, unrecorded);
    await add(last);
    await untilRun(last);

    assert.deepEqual([live.runs, dead.runs, unrecorded.runs], [1, 1, 1]);
});
