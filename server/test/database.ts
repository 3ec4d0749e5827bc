import {randomBytes} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import knex, {type Knex} from 'knex';
import {administer, databaseUrl, dropDatabase} from '../../dev/server/localDatabase';
import {connect} from '../src/platform/database/connect';
import {migrate} from '../src/platform/database/migrate';
import {eventually} from './eventually';
import {forbidSecondConnections} from './secondConnections';

const PATIENCE_MS = 120_000;
// A test shares the pool with its servers.
const POOL_SIZE = 10;
const SWEEP_PAUSE_MS = 500;

/** The server's own pool turns away whoever waits long for a connection, which in a crowd would measure the machine. */
export function connectPatiently(url: string): Knex {
    const {config} = connect(url, {poolSize: POOL_SIZE}).client;
    const db = knex({
        ...config,
        connection: {...config.connection, connectionTimeoutMillis: PATIENCE_MS},
        acquireConnectionTimeout: PATIENCE_MS,
    });
    forbidSecondConnections(db);
    return db;
}

/** A new database of its own, migrated unless `empty`. Its commits wait for the disk only if it is `durable`. */
export async function createTestDatabase({empty = false, durable = true} = {}) {
    const name = `sevenish_test_${randomBytes(6).toString('hex')}`;
    const migrated = empty ? undefined : process.env.TEST_TEMPLATE;
    await administer(async admin => {
        await admin.raw(`create database ?? template ?? encoding 'UTF8'`, [name, migrated ?? 'template0']);
        if (!durable) {
            await admin.raw('alter database ?? set synchronous_commit = off', [name]);
        }
    });
    const url = databaseUrl(name);
    const db = connectPatiently(url);
    if (!empty && !migrated) {
        await migrate(url);
    }
    return {
        name,
        url,
        db,
        async drop() {
            await db.destroy();
            const label = process.env.TEST_DROP_LABEL;
            await administer(admin =>
                label ? admin.raw(`comment on database ?? is '${label}'`, [name]) : dropDatabase(admin, name),
            );
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Migrates once, so that later databases are quick copies, in child processes too. Gives the function that ends this. */
export async function keepTemplate(): Promise<() => Promise<void>> {
    const {name, drop} = await createTestDatabase();
    process.env.TEST_TEMPLATE = name;
    return () => {
        delete process.env.TEST_TEMPLATE;
        return drop();
    };
}

/**
 * A drop waits for a checkpoint, which can take seconds. So child processes only label the databases that they have
 * finished with, and this process drops them. Gives the function that ends this.
 */
export function dropForChildren(): () => Promise<void> {
    const label = randomBytes(6).toString('hex');
    process.env.TEST_DROP_LABEL = label;
    const admin = connectPatiently(databaseUrl('postgres'));
    async function sweep() {
        for (let isLastSweep = false; !isLastSweep; await pause(SWEEP_PAUSE_MS)) {
            isLastSweep = !process.env.TEST_DROP_LABEL;
            const labelled = admin('pg_database').whereRaw(`shobj_description(oid, 'pg_database') = ?`, [label]);
            for (const name of await labelled.pluck('datname')) {
                await dropDatabase(admin, name);
            }
        }
    }
    const sweeping = sweep().finally(() => admin.destroy());
    return () => {
        delete process.env.TEST_DROP_LABEL;
        return sweeping;
    };
}

/** Waits until that many statements are in line for a lock. */
export function untilWaiting(db: Knex, statements: number): Promise<unknown> {
    const waiting = () => db('pg_stat_activity').whereRaw(`datname = current_database() and wait_event_type = 'Lock'`);
    return eventually(async () => (await waiting()).length >= statements);
}
