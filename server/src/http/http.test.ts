import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {eventually} from '../../test/eventually';
import {startTestServer} from '../../test/server';
import {createLog} from '../runtime/log';

const lines = [];
const log = createLog('info', {write: line => lines.push(line)});
const server = await startTestServer({log});
after(server.stop);

test('health answers while the database does', async () => {
    assert.deepEqual(await server.nobody.call('checkHealth'), {status: 'ok'});
});

test('an unknown address gets the one error shape, and a browser gets a page', async () => {
    const reply = await fetch(`${server.url}/nowhere`);
    assert.equal(reply.status, 404);
    assert.deepEqual(Object.keys(await reply.json()), ['code', 'message', 'requestId']);

    const page = await fetch(`${server.url}/nowhere`, {headers: {accept: 'text/html'}});
    assert.match(await page.text(), /<h1>Nothing here<\/h1>/);
});

test('the log names the route and holds nothing of the address', async () => {
    lines.length = 0;
    await fetch(`${server.url}/health?bbox=-73.9875,40.6925`);
    const line = await eventually(() => lines.find(entry => entry.includes('/health')));
    assert.doesNotMatch(line, /73\.9875|bbox/);
});

test('the log keeps an error’s code and frames but not the values that it quotes', async () => {
    const err = await server.db.raw('select ?::uuid', ['mara@example.com']).catch(error => error);
    log.error({err}, 'failed');
    assert.match(lines.at(-1), /22P02/);
    assert.doesNotMatch(lines.at(-1), /mara@/);
});
