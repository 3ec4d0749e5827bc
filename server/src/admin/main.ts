import {Command} from 'commander';
import type {Knex} from 'knex';
import {connect} from '../platform/database/connect';
import {migrate} from '../platform/database/migrate';
import {readDatabaseUrl} from '../platform/settings';
import {runCommand} from '../runCommand';
import {importCommand} from './importCommand';
import {moderatorCommand} from './moderatorCommand';
import {reindexCommand} from './reindexCommand';

/** Opens and migrates the database for the length of `work`. */
export type WithDatabase = <T>(work: (db: Knex) => Promise<T>) => Promise<T>;

await runCommand(environment => {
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
    return new Command('npm run admin --')
        .addCommand(importCommand(withDatabase))
        .addCommand(moderatorCommand(withDatabase))
        .addCommand(reindexCommand(withDatabase))
        .parseAsync();
});
