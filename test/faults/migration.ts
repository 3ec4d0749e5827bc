import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {range, retry} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {despiteOutages, HANG_LIMIT_MS} from '../../bench/harness/patience';
import {prepareSite} from '../../bench/harness/server';
import {lockMigrations} from '../../server/src/platform/database/migrate';
import {eventually} from '../../server/test/eventually';
import {addPerson} from '../../server/test/people';
import {formatNumber} from '../../bench/harness/table';
import {isAnyoneListening} from '../../server/src/platform/realtime/events';
import {addPlace} from '../../server/test/places';
import {runAdmin} from './harness/admin';
import {repeatDuring} from './harness/traffic';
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

/** The upgrade is a migration that rewrites the table of places, and that can be run again. */
async function upgradeBesideServer(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const person = await addPerson(server);
    const {id} = await addPlace(server);
    const browse = () => despiteOutages(() => person.call('getRestaurant', {id}));
    const record = () => server.db('knexMigrations').where({name: '102_exact_averages'});
    await record().delete();

    const upgrade = () => runAdmin(server.database.url, 'moderator', 'add', 'mod@sevenish.test');
    // A stall can make one limit run out before the other.
    const givesUp = (stderr: RegExp) =>
        retry(() => assert.rejects(upgrade(), {code: 75, stderr}), {
            retries: 2,
            shouldRetry: ({actual}) => actual?.code === 75,
        });

    const backup = await hold(bench, server, trx => trx.raw('lock table restaurants in access share mode'));
    const besideBackup = await repeatDuring(() => givesUp(/changed nothing.*Let any backup/), [browse]);
    await backup.release();

    await server.db.raw(`
        create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(9); return new; end';
        create trigger dawdle before insert on knex_migrations for each row execute function dawdle()`);
    const besideLongOne = await repeatDuring(() => givesUp(/changed nothing.*Stop them all/), [browse]);
    assert.deepEqual(await record(), []);

    server.child.kill('SIGTERM');
    await server.exited;
    await eventually(async () => !(await isAnyoneListening(server.db)));
    await server.db.raw(`alter database ?? set statement_timeout = '8s'`, [server.database.name]);
    await upgrade();
    assert.equal((await record()).length, 1);

    const longest = (waits: number[]) => formatNumber(Math.max(...waits) / 1000);
    return [
        `Behind a backup it gave up, and no request waited over ${longest(besideBackup)} s`,
        `A long one gave up beside a server, where no request waited over ${longest(besideLongOne)} s, and finished alone`,
    ];
}

export const trials = {migration: simultaneousMigration, 'migration-limits': upgradeBesideServer};
