import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {pino} from 'pino';
import {createTestDatabase} from '../../../test/database';
import {tendLocks} from './locks';

test('after an outage, the first process to be back leaves the others time to renew their locks', async t => {
    const {db, url, drop} = await createTestDatabase({durable: false});
    const client = new pg.Client(url);
    await client.connect();
    t.after(() => client.end().then(drop));
    t.mock.timers.enable({apis: ['setInterval']});

    const pending = [];
    function startProcess() {
        const state = {connected: true, running: []};
        async function query(...statement) {
            assert.ok(state.connected);
            pending.push(Promise.all(pending).then(() => client.query(...statement)));
            return pending.at(-1);
        }
        t.after(tendLocks({query}, pino({level: 'silent'}), () => state.running));
        return state;
    }
    async function pass(seconds) {
        for (let passed = 0; passed < seconds; passed += 10) {
            t.mock.timers.tick(10_000);
            for (let known; known !== pending.length; await db.raw('select')) {
                known = (await Promise.all(pending)).length;
            }
        }
    }
    const [early, late] = [startProcess(), startProcess()];
    await pass(30);

    early.connected = late.connected = false;
    await pass(10);
    await db.raw(`select graphile_worker.add_job(name, job_key => name) from unnest(array['live', 'dead']) as name`);
    const jobs = () => db('graphile_worker._private_jobs');
    await jobs().update({lockedBy: 'some process', lockedAt: db.raw(`now() - interval '5 minutes'`)});
    late.running = await jobs().where({key: 'live'}).pluck('id');

    early.connected = true;
    await pass(10);
    late.connected = true;
    await pass(20);
    assert.deepEqual(await jobs().whereNotNull('lockedAt').pluck('key'), ['live']);
});
