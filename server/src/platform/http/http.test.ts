import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {eventually} from '../../../test/eventually';
import {addPerson} from '../../../test/people';
import {addPlace, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {ratings} from '../../features/ratings';
import {createLog} from '../monitoring/log';
import {CAPACITY} from './capacity';
import {networkOf} from './network';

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
    assert.match(await page.text(), /<h1>Page not found<\/h1>/);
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

test('an empty value in a query counts as not given', async () => {
    const [person, place] = [await addPerson(server), await addPlace(server)];
    const query = `bbox=${TOWN.bbox}&q=&openNow=&minRating=&price=&cuisine=&amenities=&cursor=&limit=`;
    const headers = {authorization: `Bearer ${await person.accessToken()}`};
    const {items} = await (await fetch(`${server.url}/restaurants?${query}`, {headers})).json();
    assert.deepEqual(
        items.map(({id}) => id),
        [place.id],
    );
});

test('a list or a box may repeat its name in a query, and a single value may not', async () => {
    const headers = {authorization: `Bearer ${await (await addPerson(server)).accessToken()}`};
    await Promise.all([1, 2, 3].map(priceLevel => addPlace(server, {name: `Level ${priceLevel}`, priceLevel})));
    async function found(query) {
        const {items, fields} = await (await fetch(`${server.url}/restaurants?q=level&${query}`, {headers})).json();
        return items?.map(({priceLevel}) => priceLevel).sort() ?? Object.keys(fields);
    }
    const box = TOWN.bbox.map(edge => `bbox=${edge}`).join('&');
    for (const prices of ['price=1,3', 'price=1&price=3', 'price=1,4&price=3', 'price=&price=1&price=3']) {
        assert.deepEqual(await found(`${box}&${prices}`), [1, 3], prices);
    }
    assert.deepEqual(await found(`${box}&${box}`), ['bbox']);
    assert.deepEqual(await found(`${box}&limit=1&limit=2`), ['limit']);
});

test('a long reply or page is compressed for a caller that takes it, and reads the same', async () => {
    const authorization = `Bearer ${await (await addPerson(server)).accessToken()}`;
    await Promise.all(range(8).map(n => addPlace(server, {name: `Café 🍜 ${n}`})));
    async function read(path, encoding) {
        const reply = await fetch(server.url + path, {headers: {authorization, 'accept-encoding': encoding}});
        return {encoding: reply.headers.get('content-encoding'), text: await reply.text()};
    }
    for (const path of [`/restaurants?bbox=${TOWN.bbox}`, '/privacy']) {
        const plain = await read(path, 'identity');
        assert.equal(plain.encoding, null);
        assert.deepEqual(await read(path, 'gzip'), {encoding: 'gzip', text: plain.text});
    }
    assert.equal((await read('/Health/', 'gzip')).text, '{"status":"ok"}');
});

test('an endpoint answers HEAD and OPTIONS, and has no other methods', async () => {
    const send = method => fetch(`${server.url}/health`, {method});
    const [head, options, put] = await Promise.all(['HEAD', 'OPTIONS', 'PUT'].map(send));
    assert.deepEqual([head.status, head.headers.get('content-length'), await head.text()], [200, '15', '']);
    assert.equal(options.headers.get('allow'), 'GET, HEAD');
    assert.equal(put.status, 404);
});

test('slow downloads leave room for other requests', async t => {
    const people = await Promise.all(range(CAPACITY.downloads).map(() => addPerson(server)));
    const stalled = [];
    t.mock.method(ratings.personalData, 'export', () => new Promise(resolve => stalled.push(resolve)));
    const downloads = people.map(person => person.send('exportAccount'));
    await eventually(() => stalled.length === CAPACITY.downloads);

    assert.equal((await people[0].refusal('exportAccount')).status, 503);
    assert.equal((await people[0].call('getAccount')).id, people[0].id);
    stalled.forEach(resume => resume({sections: {}}));
    await Promise.all(downloads.map(async download => (await download).arrayBuffer()));
});

test('an IPv6 subscriber counts as one network, and each IPv4 address as its own', () => {
    const sameNetwork = (one, other) => networkOf({ip: one}) === networkOf({ip: other});
    assert.ok(sameNetwork('2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'));
    assert.ok(!sameNetwork('2001:db8:0:1::1', '2001:db8:0:2::1'));
    assert.ok(sameNetwork('::ffff:192.0.2.1', '192.0.2.1'));
    assert.ok(!sameNetwork('::ffff:192.0.2.1', '::ffff:192.0.2.2'));
});
