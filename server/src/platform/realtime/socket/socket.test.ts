import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, it} from 'node:test';
import {CLOSE_CODES, MAX_FRAME_BYTES} from '@sevenish/contract';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {WebSocket} from 'ws';
import {addPair, bodiesFor, connectAs, socketAddress} from '../../../../test/chat';
import {eventually} from '../../../../test/eventually';
import {addPerson} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {notify} from '../../../features/notifications/noticeService';
import {FRAME_LIMIT} from './frames';
import {hub} from './hub';

const server = await startTestServer();
after(() => server.stop());

const open = token => once(new WebSocket(socketAddress(server.url, token)), 'open');

it('takes a ticket once and for 30 seconds, and never an access token', async () => {
    const ana = await addPerson(server);
    const [used, stale] = [await ana.call('createSocketTicket'), await ana.call('createSocketTicket')];
    await open(used.token);
    await assert.rejects(open(used.token), /401/);
    await server.advance({seconds: 31});
    for (const token of [stale.token, await ana.accessToken(), '', '%00']) {
        await assert.rejects(open(token), /401/);
    }
});

it('ends with its session', async () => {
    const ana = await addPerson(server);
    const phone = await connectAs(server, ana);
    const {token} = await ana.call('createSocketTicket');
    await ana.call('endSession');
    assert.equal(await phone.closed, CLOSE_CODES.sessionEnded);
    await assert.rejects(open(token), /401/);
});

it('answers any malformed frame with an error, and carries on', async () => {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ana);
    const oddMessage = fc.record({
        type: fc.constant('message'),
        clientId: fc.jsonValue(),
        conversationId: fc.jsonValue(),
        body: fc.jsonValue(),
    });
    const odd = fc.sample(fc.oneof(fc.string({unit: 'binary'}), fc.json(), oddMessage.map(JSON.stringify)), {
        seed: 7,
        numRuns: 200,
    });
    odd.forEach(text => phone.socket.send(text));
    assert.ok((await phone.waitFor('error', odd.length)).every(({code}) => code === 'INVALID_INPUT'));

    for (const body of ['', '  \n ', 'x'.repeat(2001), 'nul\0', '\ud83c']) {
        assert.equal((await phone.say(id, body)).code, 'INVALID_INPUT');
    }
    await phone.say(id, `'); drop table messages; -- <b>?</b> \\`);
    assert.deepEqual(await bodiesFor(ben, id), [`'); drop table messages; -- <b>?</b> \\`]);
});

it('closes on an oversized frame and on a flood, keeping the order, and serves others meanwhile', async () => {
    const {ana, ben, id} = await addPair(server);
    const [large, flood, bensPhone] = [
        await connectAs(server, ana),
        await connectAs(server, ana),
        await connectAs(server, ben),
    ];
    large.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
    range(FRAME_LIMIT.points + 50).forEach(turn =>
        flood.send({type: 'message', conversationId: id, clientId: `${turn}`, body: `${turn}`}),
    );

    assert.deepEqual([await large.closed, await flood.closed], [1009, CLOSE_CODES.tooFrequent]);
    assert.deepEqual(
        (await bensPhone.waitFor('message', FRAME_LIMIT.points)).map(({body}) => body),
        range(FRAME_LIMIT.points).map(String),
    );
    assert.equal((await bensPhone.say(id, 'Steady on')).seq, FRAME_LIMIT.points + 1);
});

it('drops a socket that never reads', async () => {
    const ana = await addPerson(server);
    const phone = await connectAs(server, ana);
    phone.socket.pause();
    await eventually(async () => {
        await notify(server.context, server.db, [ana.id], {title: '', body: 'x'.repeat(500_000), link: '', from: []});
        return !(await server.db('sockets').where({sessionId: ana.actor.sessionId}).first());
    });
    phone.socket.resume();
    assert.equal(await phone.closed, 1006);
});

it('acks nothing that could not be stored, and lets no later message overtake it', async () => {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ana);
    await server.db.raw(`alter table messages add constraint outage check (body <> 'First')`);
    ['First', 'Second'].forEach(body => phone.send({type: 'message', conversationId: id, clientId: body, body}));
    assert.equal(await phone.closed, CLOSE_CODES.tryLater);
    await server.db.raw('alter table messages drop constraint outage');
    assert.deepEqual([phone.all('ack'), await bodiesFor(ben, id)], [[], []]);
});

it('closes every socket when it stops hearing the other servers, then serves again', async () => {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ben);
    await server.db.raw(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen sevenish'`,
    );
    assert.equal(await phone.closed, CLOSE_CODES.restarting);

    await eventually(() => hub(server.context).isAccepting());
    const again = await connectAs(server, ben);
    await (await connectAs(server, ana)).say(id, 'Back');
    assert.equal((await again.waitFor('message'))[0].body, 'Back');
});
