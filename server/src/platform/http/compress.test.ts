import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import express from 'express';
import {compress, sendWhole} from './compress';

const bodyOf = length => 'é🍜'.repeat(length);

test('a body of any length arrives whole in each encoding, with or without the middleware before it', async t => {
    const listener = express()
        .use('/page', compress)
        .get('/:kind/:length', ({params}, response) => sendWhole(response, 'text/html', bodyOf(params.length)))
        .listen(0, '127.0.0.1');
    t.after(() => listener.close().closeAllConnections());
    await once(listener, 'listening');
    const encodings = {gzip: 'gzip', br: 'br', identity: null, 'gzip;q=0': null};

    for (const kind of ['page', 'call']) {
        for (const length of [10, 1_000, 100_000]) {
            for (const [accepted, encoding] of Object.entries(encodings)) {
                const url = `http://127.0.0.1:${listener.address().port}/${kind}/${length}`;
                const reply = await fetch(url, {headers: {'accept-encoding': accepted}});
                assert.equal(reply.headers.get('content-encoding'), length > 10 ? encoding : null, url);
                assert.equal(reply.headers.get('vary'), 'Accept-Encoding', url);
                assert.ok((await reply.text()) === bodyOf(length), `${url} as ${accepted}`);
            }
        }
    }
});
