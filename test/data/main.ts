import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {globSync} from 'glob';

const folder = process.argv[2];
if (!folder || !existsSync(folder)) {
    console.error('Name the folder of real data: npm run test:data -- DIR (doc/import.md lists its files).');
    process.exit(1);
}

const {status} = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-reporter=spec', ...globSync('test/data/*.test.ts')],
    {stdio: 'inherit', env: {...process.env, DATA_FOLDER: resolve(folder)}},
);
process.exit(status ?? 1);
