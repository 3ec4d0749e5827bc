import {randomBytes} from 'node:crypto';
import knex, {type Knex} from 'knex';
import {administer, databaseUrl, dropDatabase} from '../../dev/server/localDatabase';
import {connect} from '../src/database/connect';
import {migrate} from '../src/database/migrate';

const PATIENCE_MS = 120_000;

/** The server's own pool turns away whoever waits long for a connection, which in a crowd would measure the machine. */
function connectPatiently(url: string): Knex {
    const {config} = connect(url).client;
    return knex({
        ...config,
        connection: {...config.connection, connectionTimeoutMillis: PATIENCE_MS},
        acquireConnectionTimeout: PATIENCE_MS,
    });
}

/** A new database of its own, migrated unless `empty`. */
export async function createTestDatabase({empty = false} = {}) {
    const name = `sevenish_test_${randomBytes(6).toString('hex')}`;
    await administer(admin => admin.raw(`create database ?? template template0 encoding 'UTF8'`, [name]));
    const url = databaseUrl(name);
    const db = connectPatiently(url);
    if (!empty) {
        await migrate(url);
    }
    return {
        url,
        db,
        async drop() {
            await db.destroy();
            await administer(admin => dropDatabase(admin, name));
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
