import {readdir} from 'node:fs/promises';
import {Logger, runMigrations} from 'graphile-worker';
import type {Knex} from 'knex';
import {advisoryLock} from './advisoryLock';
import {connect} from './connect';

const MIGRATIONS_FOLDER = new URL('../../../migrations/', import.meta.url);
const TOO_NEW = 'This database belongs to a newer version of Sevenish. Run that version, or restore a backup.';

const migrationSource: Knex.MigrationSource<string> = {
    getMigrations: async () => (await readdir(MIGRATIONS_FOLDER)).filter(file => file.endsWith('.ts')).sort(),
    getMigrationName: file => file.replace(/\.ts$/, ''),
    getMigration: file => import(new URL(file, MIGRATIONS_FOLDER).href),
};

export async function lockMigrations(trx: Knex.Transaction): Promise<void> {
    await advisoryLock(trx, 'migrations');
}

/** Brings the schema up to date. Processes that start together take turns, and a killed one leaves no lock behind. */
export async function migrate(databaseUrl: string): Promise<void> {
    // A connection of its own, because Knex's migrator switches off the name mapping of the one that it is given.
    const db = connect(databaseUrl, {poolSize: 1});
    try {
        await db.raw('select 1').catch((error: NodeJS.ErrnoException) => {
            const reason = error.message || error.code;
            throw new Error(`Can’t use the database (${reason}). Start PostgreSQL or correct DATABASE_URL.`);
        });
        await db.transaction(async trx => {
            await lockMigrations(trx);
            await runMigrations({connectionString: databaseUrl, logger: new Logger(() => () => undefined)});
            await trx.migrate.latest({migrationSource}).catch((error: Error) => {
                throw error.message.includes('files are missing') ? new Error(TOO_NEW) : error;
            });
        });
    } finally {
        await db.destroy();
    }
}
