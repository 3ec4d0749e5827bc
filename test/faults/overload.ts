import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {MAX_MESSAGE_LENGTH} from '@sevenish/contract';
import {delay, noop, partition, range} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {endpointCall, latencyOf, type Call} from '../../bench/harness/load';
import {despiteOutages, HANG_LIMIT_MS} from '../../bench/harness/patience';
import {addCallers} from '../../bench/harness/people';
import {residentKilobytes} from '../../bench/harness/processes';
import {prepareSite} from '../../bench/harness/server';
import {formatNumber} from '../../bench/harness/table';
import {uploadOf} from '../../bench/harness/uploads';
import {sendMessages} from '../../server/src/features/chat/sending/sendingService';
import {CAPACITY} from '../../server/src/platform/http/capacity';
import {SHARES} from '../../server/src/platform/http/shares';
import {addPair, connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {cameraPhoto} from '../../server/test/photos';
import {addPlaces, metersNorth, TOWN} from '../../server/test/places';
import {connectCallers, type Caller, type Reply} from './harness/callers';
import {hold, startServer, type ServerProcess} from './harness/servers';

const TIMES_CAPACITY = 10;
const CALLERS = TIMES_CAPACITY * CAPACITY.calls;
// So that each keeps within their share, and only the process's capacity can refuse them.
const PEOPLE = CALLERS / SHARES.calls.atOnce;
const UPLOAD_BYTES = 14_000_000;
const MEMORY_LIMIT_MB = 1024;
const MOST_UNREAD_MESSAGES = 10_000;

const isRefusal = ({status}) => status === 429 || status === 503;
const assertServed = ({status}) => assert.ok(status < 300, `The server answered ${status}`);

function sortOut(replies: Reply[]) {
    const [refused, served] = partition(replies, isRefusal);
    served.forEach(assertServed);
    return {refused, served};
}

/** While a table is locked nothing can finish, so a refusal that arrives meanwhile has waited for no other request. */
async function burst(
    bench: Bench,
    server: ServerProcess,
    table: string,
    room: number,
    callers: Caller[],
    call: () => Call,
) {
    const lock = await hold(bench, server, trx => trx.raw('lock table ??', [table]));
    let unanswered = callers.length;
    const [replies] = await Promise.all([
        Promise.all(callers.map(send => send(call()).finally(() => unanswered--))),
        eventually(() => unanswered <= room, HANG_LIMIT_MS).then(lock.release),
    ]);
    const outcome = sortOut(replies);
    assert.ok(outcome.refused.filter(({shed}) => shed).length > replies.length / 2, 'They queued until they timed out');

    // On a slow machine, those let in may have waited at the lock for too long. As many are served now.
    const untilServed = (send: Caller) => despiteOutages(() => send(call()).then(assertServed));
    await Promise.all(callers.slice(outcome.served.length, room).map(untilServed));
    return outcome;
}

async function floodOfCalls(bench: Bench, server: ServerProcess, nextToken: () => string) {
    const callers = await connectCallers(bench, server.url, CALLERS);
    for (const send of callers.slice(0, PEOPLE)) {
        await send(endpointCall('getAccount', undefined, nextToken()));
    }
    const listSaved = () => endpointCall('listSavedPlaces', {}, nextToken());
    await burst(bench, server, 'listEntries', CAPACITY.calls, callers, listSaved);

    const replies = [];
    let left = (bench.quick ? 2 : 10) * CALLERS;
    async function keepCalling(send: Caller) {
        await delay(bench.random.below(1000));
        while (left-- > 0) {
            const reply = await send(endpointCall('searchRestaurants', {bbox: TOWN.bbox}, nextToken()));
            replies.push(reply);
            await delay(1000 * reply.retryAfterSeconds);
        }
    }
    await Promise.all(callers.map(keepCalling));
    const outcomes = sortOut(replies);
    assert.ok(outcomes.served.length > 0, 'Nothing was served');

    const describe = ([outcome, group]) =>
        `${formatNumber(group.length)} ${outcome} (median ${formatNumber(latencyOf(group.map(({ms}) => ms)).p50)} ms)`;
    return `Searches on ${formatNumber(CALLERS)} connections: ${Object.entries(outcomes).map(describe).join(', ')}`;
}

async function floodOfUploads(bench: Bench, server: ServerProcess, nextToken: () => string, restaurantId: string) {
    const upload = await uploadOf(Buffer.concat([await cameraPhoto()], UPLOAD_BYTES), restaurantId);
    const room = CAPACITY.uploadBytes / UPLOAD_BYTES;
    const callers = await connectCallers(bench, server.url, Math.ceil(TIMES_CAPACITY * room));
    const {refused, served} = await burst(bench, server, 'photos', room, callers, () => upload(nextToken()));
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
    await eventually(isDropped, HANG_LIMIT_MS);
    deaf.socket.terminate();
    assert.equal((await ben.call('getConversation', {id: conversationId})).unreadCount, sent);
    return `A socket that never reads: dropped within ${formatNumber(sent)} messages, all of them kept`;
}

async function overload(bench: Bench) {
    const server = await startServer(bench, await prepareSite(bench));
    const [placeId] = await addPlaces(
        server,
        range(200).map(index => metersNorth(20 * index)),
    );
    const nextToken = await addCallers(bench, server, PEOPLE);

    const megabytes = [];
    const weigh = async () => megabytes.push((await residentKilobytes([server.pid])) / 1024);
    await weigh();
    // If the server has died, its callers will say so.
    const weighing = setInterval(() => weigh().catch(noop), 250);
    bench.defer(() => clearInterval(weighing));

    const figures = [
        await floodOfCalls(bench, server, nextToken),
        await floodOfUploads(bench, server, nextToken, placeId),
        await socketThatNeverReads(server),
    ];
    const peak = Math.max(...megabytes);
    assert.ok(peak < MEMORY_LIMIT_MB, `The server grew to ${peak} MB`);
    return [...figures, `Memory: ${formatNumber(megabytes[0])} MB at rest, ${formatNumber(peak)} MB at most`];
}

export const trials = {overload};
