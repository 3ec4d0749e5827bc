import {randomBytes} from 'node:crypto';
import {administer, databaseUrl} from '../../dev/server/localDatabase';
import {connect} from '../src/database/connect';
import {migrate} from '../src/database/migrate';

/** A new database of its own, migrated unless `empty`. */
export async function createTestDatabase({empty = false} = {}) {
    const name = `sevenish_test_${randomBytes(6).toString('hex')}`;
    await administer(admin => admin.raw(`create database ?? template template0 encoding 'UTF8'`, [name]));
    const url = databaseUrl(name);
    const db = connect(url);
    if (!empty) {
        await migrate(url);
    }
    return {
        url,
        db,
        async drop() {
            await db.destroy();
            await administer(admin => admin.raw('drop database ?? with (force)', [name]));
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
