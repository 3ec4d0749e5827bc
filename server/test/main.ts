// The contract's entry sets the default messages, which a schema takes as it is built.
import '@sevenish/contract';
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';
import {globSync} from 'glob';
import {keepTemplate} from './database';

const named = process.argv.slice(2);
const files = named.length > 0 ? named : globSync('{contract/src,server/src,server/test}/**/*.test.{ts,tsx}').sort();

async function load(file: string): Promise<void> {
    try {
        await import(pathToFileURL(file).href);
    } catch (error) {
        // Node 22 reports a suite that throws, yet exits with 0.
        process.exitCode = 1;
        throw error;
    }
}

const dropTemplate = await keepTemplate();
// Loading the server costs more than most files' tests, so the files take turns in one process.
for (const file of files) {
    await describe(file, () => load(file));
}
await dropTemplate();
