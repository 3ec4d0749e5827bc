import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {text} from 'node:stream/consumers';
import {MAX_MESSAGE_LENGTH} from '@sevenish/contract';
import {delay, noop, partition, range} from 'es-toolkit';
import type {Bench} from '../../bench/frame/bench';
import {endpointCall, latencyOf, type Call} from '../../bench/frame/load';
import {residentKilobytes} from '../../bench/frame/processes';
import {prepareSite} from '../../bench/frame/server';
import {formatNumber} from '../../bench/frame/table';
import {sendMessages} from '../../server/src/features/chat/sending';
import {CAPACITY} from '../../server/src/http/capacity';
import {addPair, connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {addPerson} from '../../server/test/people';
import {cameraPhoto} from '../../server/test/photos';
import {addPlaces, metersNorth, TOWN} from '../../server/test/places';
import {hold, startServer, type ServerProcess} from './frame/servers';

const TIMES_CAPACITY = 10;
const CALLERS = TIMES_CAPACITY * CAPACITY.calls;
const UPLOAD_BYTES = 14_000_000;
const MEMORY_LIMIT_MB = 1024;
const MOST_UNREAD_MESSAGES = 10_000;

const isRefusal = ({status}) => status === 429 || status === 503;

async function send(agent: Agent, url: string, {path, method, headers, body}: Call) {
    const sentAt = performance.now();
    const [response] = await once(
        request(url + path, {agent, method, headers})
            .on('error', noop)
            .end(body),
        'response',
    );
    const shed = (await text(response)).includes('very busy');
    return {
        status: response.statusCode,
        shed,
        retryAfter: response.headers['retry-after'],
        ms: performance.now() - sentAt,
    };
}

function sortOut(replies: Awaited<ReturnType<typeof send>>[]) {
    const [refused, served] = partition(replies, isRefusal);
    assert.deepEqual(
        served.filter(({status}) => status >= 300),
        [],
    );
    assert.ok(served.length > 0, 'Nothing was served');
    return {refused, served};
}

/** While a table is locked nothing can finish, so a refusal that arrives meanwhile has waited for no other request. */
async function burst(
    bench: Bench,
    server: ServerProcess,
    table: string,
    room: number,
    sendAll: () => ReturnType<typeof send>[],
) {
    const lock = await hold(bench, server, trx => trx.raw('lock table ??', [table]));
    const replies = sendAll();
    let unanswered = replies.length;
    const all = Promise.all(replies.map(reply => reply.finally(() => unanswered--)));
    await eventually(() => unanswered <= room, 120_000);
    await lock.release();
    const outcome = sortOut(await all);
    assert.ok(outcome.refused.filter(({shed}) => shed).length > replies.length / 2, 'They queued until they timed out');
    return outcome;
}

async function floodOfCalls(bench: Bench, server: ServerProcess, agent: Agent) {
    const person = await addPerson(server);
    const token = await person.accessToken();
    await person.call('getAccount');
    const saved = endpointCall('listSavedPlaces', {}, token);
    await burst(bench, server, 'savedPlaces', CAPACITY.calls, () =>
        range(CALLERS).map(() => send(agent, server.url, saved)),
    );

    const search = endpointCall('searchRestaurants', {bbox: TOWN.bbox}, token);
    const replies = [];
    let left = (bench.quick ? 2 : 10) * CALLERS;
    async function keepCalling() {
        await delay(bench.random.below(1000));
        while (left-- > 0) {
            const reply = await send(agent, server.url, search);
            replies.push(reply);
            await delay(1000 * (reply.retryAfter ?? 0));
        }
    }
    await Promise.all(range(CALLERS).map(keepCalling));

    const describe = ([outcome, group]) =>
        `${formatNumber(group.length)} ${outcome} (median ${formatNumber(latencyOf(group.map(({ms}) => ms)).p50)} ms)`;
    return `Searches on ${formatNumber(CALLERS)} connections: ${Object.entries(sortOut(replies)).map(describe).join(', ')}`;
}

async function floodOfUploads(bench: Bench, server: ServerProcess, agent: Agent, restaurantId: string) {
    const form = new FormData();
    form.append('restaurantId', restaurantId);
    form.append('photo', new Blob([Buffer.concat([await cameraPhoto()], UPLOAD_BYTES)]));
    const encoded = new Response(form);
    const upload = endpointCall('uploadPhoto', {}, await (await addPerson(server)).accessToken());
    upload.headers['content-type'] = encoded.headers.get('content-type');
    upload.body = Buffer.from(await encoded.arrayBuffer());

    const room = CAPACITY.uploadBytes / UPLOAD_BYTES;
    const {refused, served} = await burst(bench, server, 'photos', room, () =>
        range(Math.ceil(TIMES_CAPACITY * room)).map(() => send(agent, server.url, upload)),
    );
    return `Uploads of ${UPLOAD_BYTES / 1e6} MB at once: ${refused.length} refused, ${served.length} served`;
}

async function socketThatNeverReads(server: ServerProcess) {
    const {ana, ben, id: conversationId} = await addPair(server);
    const deaf = await connectAs(server, ben);
    deaf.socket.on('error', noop).pause();
    const draft = () => ({
        conversationId,
        senderId: ana.id,
        clientId: randomUUID(),
        body: 'm'.repeat(MAX_MESSAGE_LENGTH),
    });

    async function isDropped() {
        // It keeps up its pulse, so only what it leaves unread can get it dropped.
        deaf.socket.pong();
        return !(await server.db('sockets').where({sessionId: ben.actor.sessionId}).first());
    }

    let sent = 0;
    while (sent < MOST_UNREAD_MESSAGES && !(await isDropped())) {
        sent += (await sendMessages(server.context, range(100).map(draft))).length;
    }
    assert.ok(sent > 0, 'The socket was never open');
    // A slow server may still be passing the messages on.
    await eventually(isDropped);
    deaf.socket.terminate();
    assert.equal((await ben.call('getConversation', {id: conversationId})).unreadCount, sent);
    return `A socket that never reads: dropped within ${formatNumber(sent)} messages, all of them kept`;
}

export async function overload(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const [placeId] = await addPlaces(
        server,
        range(200).map(index => metersNorth(20 * index)),
    );
    const agent = new Agent({keepAlive: true, maxFreeSockets: CALLERS});
    bench.defer(() => agent.destroy());

    const weigh = () => residentKilobytes([server.pid]) / 1024;
    const megabytes = [weigh()];
    const weighing = setInterval(() => server.child.exitCode === null && megabytes.push(weigh()), 250);
    bench.defer(() => clearInterval(weighing));

    const figures = [
        await floodOfCalls(bench, server, agent),
        await floodOfUploads(bench, server, agent, placeId),
        await socketThatNeverReads(server),
    ];
    const peak = Math.max(...megabytes);
    assert.ok(peak < MEMORY_LIMIT_MB, `The server grew to ${peak} MB`);
    return [...figures, `Memory: ${formatNumber(megabytes[0])} MB at rest, ${formatNumber(peak)} MB at most`];
}
