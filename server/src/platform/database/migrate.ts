import {readdir} from 'node:fs/promises';
import {noop} from 'es-toolkit';
import {Logger, runMigrations} from 'graphile-worker';
import type {Knex} from 'knex';
import {advisoryLock} from './advisoryLock';
import {checkDatabase} from './checkDatabase';
import {connect} from './connect';
import {retryForLocks, withinLimits} from './migrationLimits';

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

async function migrateIn(trx: Knex.Transaction, databaseUrl: string, limits: Knex.MigratorConfig): Promise<void> {
    // Timeouts set on the role or in the URL aren't meant for migrations.
    await trx.raw('set local statement_timeout = 0; set local lock_timeout = 0');
    await lockMigrations(trx);
    await runMigrations({connectionString: databaseUrl, logger: new Logger(() => noop)});
    await trx.migrate.latest({migrationSource, ...limits}).catch((error: Error) => {
        throw error.message.includes('files are missing') ? new Error(TOO_NEW) : error;
    });
}

async function tryMigrating(databaseUrl: string): Promise<void> {
    // A pool of its own, because Knex's migrator switches off the name mapping of the one that it is given.
    const db = connect(databaseUrl, {poolSize: 2});
    try {
        await withinLimits(db, limits => db.transaction(trx => migrateIn(trx, databaseUrl, limits)));
    } finally {
        await db.destroy();
    }
}

/** Brings the schema up to date. Processes that start together take turns, and a killed one leaves no lock behind. */
export async function migrate(databaseUrl: string): Promise<void> {
    await checkDatabase(databaseUrl);
    await retryForLocks(() => tryMigrating(databaseUrl));
}
