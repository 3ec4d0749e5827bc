import assert from 'node:assert/strict';
import {execFileSync, spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {chown} from 'node:fs/promises';
import {connect} from 'node:net';
import {delimiter, join} from 'node:path';
import {globSync} from 'glob';
import which from 'which';
import type {Bench} from '../../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../../bench/harness/patience';
import {isRunning, LOOPBACK, scratchFolder} from '../../../bench/harness/processes';
import {eventually} from '../../../server/test/eventually';
import {run} from './manual';

// Debian keeps these off an ordinary user's PATH.
const SERVER_FOLDERS = ['/usr/sbin', ...globSync('/usr/lib/postgresql/*/bin').sort().reverse()];

/** Skips a trial, except in CI. */
export class MissingProgram extends Error {}

export function findProgram(name: string): string {
    const found = which.sync(name, {nothrow: true, path: [process.env.PATH, ...SERVER_FOLDERS].join(delimiter)});
    if (!found) {
        throw new MissingProgram(`${name} is not on PATH.`);
    }
    return found;
}

/** A scratch folder, and the user that programs run as there. PostgreSQL and PgBouncer refuse to be root. */
export async function workplace(bench: Bench): Promise<{cwd: string; uid?: number; gid?: number}> {
    const cwd = await scratchFolder(bench);
    if (process.getuid() !== 0) {
        return {cwd};
    }
    const [uid, gid] = ['-u', '-g'].map(flag => Number(execFileSync('id', [flag, 'nobody'])));
    await chown(cwd, uid, gid);
    return {cwd, uid, gid};
}

/** A certificate for the loopback address that is its own authority. */
export async function makeCertificate(bench: Bench) {
    const place = await workplace(bench);
    const [certificate, key] = ['certificate.pem', 'key.pem'].map(name => join(place.cwd, name));
    await run(
        findProgram('openssl'),
        [
            ...['req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1', '-nodes'],
            ...['-subj', '/CN=trial', '-addext', `subjectAltName=IP:${LOOPBACK}`, '-out', certificate, '-keyout', key],
        ],
        place,
    );
    return {certificate, key};
}

/** Runs a program until the trial ends, and keeps all that it prints. */
export function startProgram(bench: Bench, command: string, args: string[], options: SpawnOptions) {
    const child = spawn(command, args, {...options, stdio: ['ignore', 'pipe', 'pipe']});
    const exited = once(child, 'close').then(() => child.exitCode);
    function stop(signal = options.killSignal) {
        child.kill(signal);
        return exited;
    }
    bench.defer(() => stop());
    let output = '';
    [child.stdout, child.stderr].forEach(stream => stream.on('data', text => (output += text)));
    return {
        child,
        exited,
        stop,
        output: () => output,
        /** Waits, but not past the program's end. */
        until: (probe: () => unknown) =>
            eventually(async () => {
                if (!isRunning(child)) {
                    await exited;
                    assert.fail(`${command} stopped:\n${output.slice(-2_000)}`);
                }
                return probe();
            }, HANG_LIMIT_MS),
    };
}

export const succeeds = (attempt: Promise<unknown>) =>
    attempt.then(
        () => true,
        () => false,
    );

export function isListening(port: number): Promise<boolean> {
    const socket = connect(port, LOOPBACK);
    return succeeds(once(socket, 'connect')).finally(() => socket.destroy());
}
