import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {after, test} from 'node:test';
import {noop} from 'es-toolkit';
import express from 'express';
import {eventually} from '../../../test/eventually';
import {quietPort} from '../../../test/ports';
import {readUpload} from './bodies';
import {listen} from './listen';

const context = {settings: {HOST: '127.0.0.1', PORT: await quietPort()}};
const arrived = [];
const app = express().use((request, response) => arrived.push({request, response}));
after(await listen({context, app, upgrade: noop}));

function send(text) {
    const caller = connect(context.settings.PORT, context.settings.HOST);
    caller.write(text);
    return caller;
}

/** Gives the exchanges that had reached the app by the time that it saw their caller go. */
async function sendAndHangUp(text) {
    const caller = send(text);
    const {response} = await eventually(() => arrived[0]);
    caller.destroy();
    await once(response, 'close');
    await new Promise(setImmediate);
    return arrived.splice(0);
}

const get = (path, headers = '') => `GET ${path} HTTP/1.1\r\nHost: sevenish.test\r\n${headers}\r\n`;

test('requests sent without waiting for replies are answered in order', async () => {
    const replies = send(get('/one') + get('/two') + get('/three', 'Connection: close\r\n')).toArray();
    for (let count = 0; count < 3; count++) {
        const {request, response} = await eventually(() => arrived.shift());
        response.end(`<${request.path}>`);
    }
    assert.deepEqual(String(Buffer.concat(await replies)).match(/<.*?>/g), ['</one>', '</two>', '</three>']);
});

test('when their caller hangs up, each that was begun is closed, which gives its turn and capacity back', async () => {
    const begun = await sendAndHangUp(get('/terms').repeat(3));
    assert.equal(begun.filter(({response}) => !response.closed).length, 0);
});

test('an upload whose sender left before it was read is refused, and not waited for', async () => {
    const [exchange] = await sendAndHangUp(
        'POST /photos HTTP/1.1\r\nHost: sevenish.test\r\n' +
            'Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 99\r\n\r\n--x\r\n',
    );
    await assert.rejects(readUpload(context, 'photo', exchange), {code: 'INVALID_INPUT'});
});
