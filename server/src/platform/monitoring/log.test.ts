import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {assertDiscreet} from '../../../test/logs';

test('a stray rejection is survived, a stray exception is not, and neither is quoted', () => {
    const script = `
        import {createLog, logStrayErrors} from '${new URL('log.ts', import.meta.url)}';
        logStrayErrors(createLog('info'));
        Promise.reject(new Error('No mailbox for telltale@sevenish.test'));
        Promise.reject('Telltale');
        setImmediate(() => { throw new Error('Telltale\\n    at home'); });`;
    const {status, stdout, stderr} = spawnSync(process.execPath, ['--import', 'tsx', '--input-type=module'], {
        input: script,
        encoding: 'utf8',
    });
    assert.deepEqual(stdout.match(/(?<="msg":")[^"]+/g), [
        'Background work failed',
        'Background work failed',
        'Crashed',
    ]);
    assert.equal(assertDiscreet(stderr + stdout), 3);
    assert.equal(status, 1);
});

test('the check of the log notices a coordinate, a token, an address and a message', () => {
    for (const entry of [
        {route: '/restaurants?bbox=-73.95'},
        {route: '/guest/Zk3_a9Q'},
        {ip: '127.0.0.1'},
        {msg: 'Sent to a@b.c'},
        {err: {message: 'Hi'}},
    ]) {
        assert.throws(() => assertDiscreet(`${JSON.stringify(entry)}\n`), /may not hold/);
    }
});
