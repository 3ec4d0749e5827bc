import assert from 'node:assert/strict';
import {request as httpRequest} from 'node:http';
import {after, test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {signInOwner, upload} from '../../test/console';
import {eventually} from '../../test/eventually';
import {cameraPhoto} from '../../test/photos';
import {startTestServer} from '../../test/server';
import {SHARES} from '../platform/http/shares';

const requests = [];
const server = await startTestServer({
    front: app => (request, response) => requests.push(request) && app(request, response),
});
after(server.stop);

test('an owner’s stalled uploads hold up none of their pages, and give their turns back when they break off', async () => {
    const {browser, at, place} = await signInOwner(server);
    const gallery = server.url + at('photos');
    const headers = {
        cookie: browser.cookies.getCookieStringSync(gallery),
        'content-type': 'multipart/form-data; boundary=x',
    };
    requests.length = 0;
    const stalled = range(2 * SHARES.uploads.atOnce).map(() => httpRequest(gallery, {method: 'POST', headers}));
    stalled.forEach(sending => sending.on('error', noop).write('--x\r\n'));
    await eventually(() => requests.filter(request => request.readableFlowing).length === SHARES.uploads.atOnce);

    await browser.open(gallery);
    stalled.forEach(sending => sending.destroy());
    await upload(browser, await cameraPhoto());
    assert.equal((await server.db('photos').where({restaurantId: place.id})).length, 1);
});
