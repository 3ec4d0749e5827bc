import assert from 'node:assert/strict';
import {connect} from 'node:net';
import {CLOSE_CODES} from '@sevenish/contract';
import type {Bench} from '../../bench/harness/bench';
import {LOOPBACK} from '../../bench/harness/processes';
import {prepareSite} from '../../bench/harness/server';
import {addPair, connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {addPlace} from '../../server/test/places';
import {hold, startServer} from './harness/servers';

async function draining(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const keptByProxy = connect(Number(new URL(server.url).port), LOOPBACK).resume();
    const {ana, id: conversationId} = await addPair(server);
    const place = await addPlace(server);
    const phone = await connectAs(server, ana);

    const ratings = await hold(bench, server, trx => trx.raw('lock table ratings'));
    const messages = await hold(bench, server, trx => trx.raw('lock table messages'));
    const rating = ana.call('rateRestaurant', {id: place.id, stars: 4});
    const answer = phone.say(conversationId, 'Still there?');
    await eventually(async () => (await ratings.waiting()) && messages.waiting());

    server.child.kill('SIGTERM');
    await eventually(() => fetch(`${server.url}/health`).then(() => false, Boolean));
    // A supervisor that signals the whole group sends one, and npm passes on another.
    server.child.kill('SIGTERM');

    await ratings.release();
    assert.equal((await rating).ratingAvg, 4);
    // No further request may reach a server that is half closed.
    await eventually(() => keptByProxy.closed);
    await messages.release();
    assert.equal((await answer).type, 'ack');
    assert.equal(await phone.closed, CLOSE_CODES.restarting);
    assert.equal(await server.exited, 0);
    assert.deepEqual(await server.db('sockets'), []);
}

export const trials = {draining};
