import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {dirname, delimiter} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK} from '../../../bench/harness/processes';
import {quietPort} from '../../../server/test/ports';
import {run} from '../harness/manual';
import {findProgram, startProgram} from '../harness/programs';

const REPOSITORY = fileURLToPath(new URL('../../../', import.meta.url));
const UNIT = `${REPOSITORY}deploy/sevenish@.service`;

/** Does systemd's part in `systemctl start sevenish@PORT`, with the unit's own variables and commands. */
export async function startInstance(bench: Bench, port: number, settings: Record<string, string>) {
    findProgram('curl');
    const unit = (await readFile(UNIT, 'utf8')).replaceAll('%i', String(port)).replaceAll('$$', '$');
    const value = (key: string) => unit.match(new RegExp(`^${key}=(.*)`, 'm'))[1];
    const PATH = dirname(process.execPath) + delimiter + process.env.PATH;
    const main = startProgram(bench, 'env', `${value('Environment')} ${value('ExecStart')}`.split(' '), {
        cwd: REPOSITORY,
        env: {...settings, HOST: LOOPBACK, PATH},
        killSignal: 'SIGKILL',
    });
    await run('sh', ['-c', value('ExecStartPost')], {env: {PATH, MAINPID: String(main.child.pid)}}).catch(async () => {
        await main.stop();
        assert.fail(`The unit did not start:\n${main.output()}`);
    });
    return main;
}

export async function systemd(bench: Bench) {
    const {stdout, stderr} = await run(findProgram('systemd-analyze'), ['verify', UNIT]);
    // An unknown key or a bad value is only a warning.
    assert.doesNotMatch(stdout + stderr, /sevenish/);
    await assert.rejects(startInstance(bench, await quietPort(), {DATABASE_URL: 'none'}), /DATABASE_URL must be/);
}
