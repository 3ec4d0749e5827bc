import {Command} from 'commander';
import type {Knex} from 'knex';
import {connect} from '../platform/database/connect';
import {migrate} from '../platform/database/migrate';
import {readDatabaseUrl} from '../platform/settings';
import {runCommand} from '../runCommand';

/** Opens and migrates the database for the length of `work`. */
export type WithDatabase = <T>(work: (db: Knex) => Promise<T>) => Promise<T>;

// Loaded on demand, because the libraries behind places take a second to load.
const COMMANDS = new Map([
    ['import', async () => (await import('./importCommand')).importCommand],
    ['moderator', async () => (await import('./moderatorCommand')).moderatorCommand],
    ['reindex', async () => (await import('./reindexCommand')).reindexCommand],
]);

await runCommand(async environment => {
    const withDatabase: WithDatabase = async work => {
        const databaseUrl = readDatabaseUrl(environment);
        await migrate(databaseUrl);
        const db = connect(databaseUrl);
        try {
            return await work(db);
        } finally {
            await db.destroy();
        }
    };
    const program = new Command('npm run admin --');
    const named = COMMANDS.get(process.argv[2] ?? '');
    for (const load of named ? [named] : COMMANDS.values()) {
        program.addCommand((await load())(withDatabase));
    }
    return program.parseAsync();
});
