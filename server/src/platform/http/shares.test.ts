import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request as httpRequest} from 'node:http';
import {after, test} from 'node:test';
import {photoPath} from '@sevenish/contract';
import {countBy, noop, range} from 'es-toolkit';
import {WebSocket} from 'ws';
import {socketAddress} from '../../../test/chat';
import {untilWaiting} from '../../../test/database';
import {eventually} from '../../../test/eventually';
import {addPerson} from '../../../test/people';
import {cameraPhoto} from '../../../test/photos';
import {startTestServer} from '../../../test/server';
import {connect} from '../database/connect';
import {CAPACITY} from './capacity';
import {SHARES} from './shares';

const EXCESS = 3;

// Filling a network's real lines would take thousands of connections.
for (const share of new Set([SHARES.signedOut, SHARES.files, SHARES.handshakes])) {
    const {waiting} = share;
    share.waiting = 20;
    after(() => (share.waiting = waiting));
}

const server = await startTestServer();
// The server's own connections may all be waiting for the lock.
const outside = connect(server.database.url);
after(() => outside.destroy().then(server.stop));

const roomIn = ({atOnce, slow, waiting}) => (slow?.atOnce ?? atOnce) + waiting;
const from = network => ({headers: {'x-forwarded-for': network}});

async function outcome(sent) {
    const response = await sent;
    await response.arrayBuffer();
    return [response.status, ...(response.headers.get('retry-after') ?? [])].join(' after ');
}

async function whileLocked(table, work) {
    await outside.transaction(async trx => {
        await trx.raw('lock table ??', [table]);
        await work();
    });
}

test('a person past their share holds two connections, and is alone in being refused', async () => {
    const [greedy, bystander] = [await addPerson(server), await addPerson(server)];
    const outcomes = [];
    await whileLocked('listEntries', async () => {
        for (let sent = 0; sent < roomIn(SHARES.calls) + EXCESS; sent++) {
            outcome(greedy.send('listSavedPlaces')).then(result => outcomes.push(result));
        }
        await eventually(() => outcomes.length >= EXCESS);
        await untilWaiting(outside, SHARES.calls.atOnce);
        await bystander.call('getAccount');
        const waiting = outside('pg_locks').whereRaw(`not granted and relation = 'list_entries'::regclass`);
        const here = outside('pg_database').where({datname: server.database.name}).select('oid');
        assert.equal((await waiting.whereIn('database', here)).length, SHARES.calls.atOnce);
    });
    await eventually(() => outcomes.length === roomIn(SHARES.calls) + EXCESS);
    assert.deepEqual(countBy(outcomes, String), {200: roomIn(SHARES.calls), '429 after 1': EXCESS});
});

async function handshake(network) {
    const socket = new WebSocket(socketAddress(server.url, 'made-up'), from(network));
    const [request, {statusCode, headers}] = await once(socket, 'unexpected-response');
    request.destroy();
    return [statusCode, ...(headers['retry-after'] ?? [])].join(' after ');
}

const visit = (path, options) => network => outcome(fetch(server.url + path, {...from(network), ...options}));

for (const [what, share, table, ask, usual] of [
    ['pages', SHARES.signedOut, 'plans', visit(`/guest/${'a'.repeat(43)}`), '404'],
    ['photos', SHARES.files, 'photos', visit(photoPath(crypto.randomUUID(), 'thumbnail')), '404'],
    ['handshakes', SHARES.handshakes, 'sockets', handshake, '401'],
]) {
    test(`a network past its share of ${what} is alone in being refused`, async () => {
        const outcomes = [];
        let neighbours;
        await whileLocked(table, async () => {
            range(roomIn(share) + EXCESS).forEach(() => ask('192.0.2.1').then(result => outcomes.push(result)));
            await eventually(() => outcomes.length >= EXCESS);
            neighbours = ask('192.0.2.2');
        });
        assert.equal(await neighbours, usual);
        await eventually(() => outcomes.length === roomIn(share) + EXCESS);
        const counts = countBy(outcomes, String);
        assert.deepEqual(Object.keys(counts), [usual, '429 after 1']);
        assert.ok(counts[usual] >= share.waiting);
    });
}

test('health answers while the process is full and every pooled connection is taken', async () => {
    const people = await Promise.all(range(CAPACITY.calls / SHARES.calls.atOnce + 1).map(() => addPerson(server)));
    let outcomes;
    await whileLocked('friendships', async () => {
        outcomes = people.flatMap(person => range(SHARES.calls.atOnce).map(() => outcome(person.send('listFriends'))));
        assert.equal(await Promise.race(outcomes), '503 after 1');
        await untilWaiting(outside, server.db.client.pool.max);
        assert.deepEqual(await server.nobody.call('checkHealth'), {status: 'ok'});
    });
    await Promise.all(outcomes);
});

test('uploads that stall hold up none of the person’s calls, and give their turns back when they break off', async () => {
    const person = await addPerson(server);
    const headers = {
        authorization: `Bearer ${await person.accessToken()}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 15_000_000,
        expect: '100-continue',
    };
    const stalled = range(20).map(() =>
        httpRequest(`${server.url}/photos`, {method: 'POST', headers}).on('error', noop),
    );
    await Promise.all(stalled.map(upload => once(upload, 'continue')));

    await person.call('getAccount');
    const large = Buffer.concat([await cameraPhoto()], 14_000_000);
    await (await addPerson(server)).call('uploadProfilePhoto', {photo: large});
    stalled.forEach(upload => upload.destroy());
    await person.call('uploadProfilePhoto', {photo: await cameraPhoto()});
});

test('a network whose photos have stalled still gets the pages’ style sheet', async () => {
    const [styleSheet] = (await (await fetch(`${server.url}/terms`)).text()).match(/\/static\/[^"]+\.css/);
    const photo = visit(photoPath(crypto.randomUUID(), 'thumbnail'));
    let photos;
    await whileLocked('photos', async () => {
        photos = range(roomIn(SHARES.files) + EXCESS).map(() => photo('192.0.2.3'));
        assert.equal(await Promise.race(photos), '429 after 1');
        assert.equal(await visit(styleSheet)('192.0.2.3'), '200');
    });
    assert.deepEqual(new Set(await Promise.all(photos)), new Set(['404', '429 after 1']));
});
