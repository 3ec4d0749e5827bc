import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {globSync} from 'glob';

const folder = process.argv[2];
if (!folder || !existsSync(folder)) {
    console.error('Name the folder of real data: npm run test:data -- DIR (doc/development.md lists its files).');
    process.exit(1);
}

const env = {...process.env, DATA_FOLDER: resolve(folder)};
const run = (command: string, ...words: string[]) => spawnSync(command, words, {stdio: 'inherit', env}).status;

const statuses = [
    run(process.execPath, '--import', 'tsx', '--test', '--test-reporter=spec', ...globSync('test/data/*.test.ts')),
    run('playwright', 'test', '--config', 'playwright.data.config.ts'),
];
process.exit(statuses.every(status => status === 0) ? 0 : 1);
