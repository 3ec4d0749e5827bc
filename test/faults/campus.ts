import assert from 'node:assert/strict';
import {limitAsync, range} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {prepareSite} from '../../bench/harness/server';
import {formatNumber} from '../../bench/harness/table';
import {startServer} from './harness/servers';
import {signInPatiently} from './harness/signIn';

const AT_ONCE = 20;

/** The limits for one network must sit above a whole campus signing up together. */
async function campus(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const students = bench.quick ? 40 : 1_000;
    const sessions = await Promise.all(range(students).map(limitAsync(() => signInPatiently(server), AT_ONCE)));
    assert.equal(new Set(sessions.map(({user}) => user.id)).size, students);
    return [`${formatNumber(students)} people signed up by e-mail from one address, and none was refused`];
}

export const trials = {campus};
