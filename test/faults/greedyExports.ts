import assert from 'node:assert/strict';
import {countBy, range} from 'es-toolkit';
import {IN_FLIGHT, LONG_MESSAGES} from '../../bench/bystander/nuisances';
import type {Bench} from '../../bench/harness/bench';
import {residentKilobytes} from '../../bench/harness/processes';
import {prepareSite} from '../../bench/harness/server';
import {formatNumber} from '../../bench/harness/table';
import {addPair} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {addLongMessages} from '../../server/test/longMessages';
import {unzip} from '../../server/test/unzip';
import {startServer} from './harness/servers';

// Too little for the server and the messages, as rows and as text.
const HEAP_MB = 192;

async function greedyExports(bench: Bench) {
    const site = await prepareSite(bench);
    const environment = {NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`};
    const servers = await Promise.all(range(2).map(() => startServer(bench, site, {environment})));
    const {ana, id: conversationId} = await addPair(servers[0]);
    await addLongMessages(site.db, conversationId, LONG_MESSAGES);
    const megabytes = async () => (await residentKilobytes(servers.map(({pid}) => pid))) / 1024;
    const atRest = await megabytes();

    const headers = {authorization: `Bearer ${await ana.accessToken()}`};
    const unread = await Promise.all(
        range(IN_FLIGHT.exports).map(n => fetch(`${servers[n % 2].url}/me/export`, {headers})),
    );
    assert.deepEqual(
        countBy(unread, ({status}) => status),
        {200: 1, 429: IN_FLIGHT.exports - 1},
    );

    // While the phone doesn't read, no connection is held, and the last message hasn't been fetched.
    const busy = `datname = current_database() and backend_type = 'client backend' and state <> 'idle' and pid <> pg_backend_pid()`;
    await eventually(async () => (await site.db('pg_stat_activity').whereRaw(busy)).length === 0);
    const lastWords = `${LONG_MESSAGES} changed meanwhile`;
    await site.db('messages').where({conversationId, seq: LONG_MESSAGES}).update({body: lastWords});

    const {'data.json': json} = await unzip(unread.find(({ok}) => ok));
    const growth = (await megabytes()) - atRest;
    const {messages} = JSON.parse(json);
    assert.deepEqual(
        messages.map(({body}) => parseInt(body, 10)),
        range(1, LONG_MESSAGES + 1),
    );
    assert.equal(messages.at(-1).body, lastWords);
    return [
        `${IN_FLIGHT.exports} exports at once on two processes: one served, and the rest refused`,
        `${formatNumber(json.length / 1e6)} MB of messages went through a heap of ${HEAP_MB} MB, and memory grew by ${formatNumber(growth)} MB`,
    ];
}

export const trials = {greedyExports};
