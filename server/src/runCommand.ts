import {Refusal} from '@sevenish/contract';
import {config} from 'dotenv';
import {MigrationGaveUp} from './platform/database/migrationLimits';

// After this one, deploy/sevenish@.service doesn't restart.
const NEEDS_OPERATOR = 75;

function explain(error: unknown): string {
    if (error instanceof Refusal && error.fields) {
        return Object.values(error.fields).join('\n');
    }
    return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point on the environment and server/.env. A failure prints its reason, with no stack, and exits. */
export async function runCommand(command: (environment: NodeJS.ProcessEnv) => Promise<unknown>): Promise<void> {
    config({path: new URL('../.env', import.meta.url), quiet: true});
    try {
        await command(process.env);
    } catch (error) {
        console.error(explain(error));
        process.exit(error instanceof MigrationGaveUp ? NEEDS_OPERATOR : 1);
    }
}
