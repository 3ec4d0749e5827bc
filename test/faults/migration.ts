import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {range} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../bench/harness/patience';
import {prepareSite} from '../../bench/harness/server';
import {lockMigrations} from '../../server/src/platform/database/migrate';
import {eventually} from '../../server/test/eventually';
import {addPerson} from '../../server/test/people';
import {proxyToDatabase} from './harness/proxy';
import {hold, startServer} from './harness/servers';

const PROCESSES = 4;

async function simultaneousMigration(bench: Bench) {
    const site = await prepareSite(bench, {empty: true});

    // The first gets as far as this table, and loses its connection there.
    const halfway = await hold(bench, site, trx => trx.raw('create table messages ()'));
    const line = await proxyToDatabase(bench, site.database.url);
    const first = startServer(bench, site, {environment: {DATABASE_URL: line.url}});
    await eventually(halfway.waiting, HANG_LIMIT_MS);
    line.refuse();
    await assert.rejects(first, /stopped/);
    await halfway.release();

    // The others are lined up, so that they really do start at one moment.
    const gate = await hold(bench, site, lockMigrations);
    assert.equal(await site.db.schema.hasTable('users'), false);
    const starting = Promise.all(range(PROCESSES).map(() => startServer(bench, site)));
    await eventually(async () => (await gate.waiting()) === PROCESSES, HANG_LIMIT_MS);
    await gate.release();

    for (const server of await starting) {
        const person = await addPerson(server);
        assert.equal((await person.call('getAccount')).email, person.email);
    }
    const applied = await site.db('knexMigrations').orderBy('id').pluck('name');
    assert.deepEqual(
        applied.map(name => `${name}.ts`),
        (await readdir(new URL('../../server/migrations', import.meta.url))).sort(),
    );

    await site.db('knexMigrations').insert({name: '999_from_a_later_release', batch: 2});
    await assert.rejects(startServer(bench, site), /belongs to a newer version/);
    return [
        `${PROCESSES} processes at once, after one was cut off halfway: ${applied.length} migrations, each run once`,
    ];
}

export const trials = {migration: simultaneousMigration};
