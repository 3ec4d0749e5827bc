import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {text} from 'node:stream/consumers';
import {limitAsync, noop, range} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import type {Call} from '../../../bench/harness/load';

// Within any listener's backlog. Past that the system drops a connection's first packet, and resends it ever later.
const OPENING_AT_ONCE = 100;

export interface Reply {
    status: number;
    /** Refused for lack of room, and not after a wait. */
    shed: boolean;
    retryAfterSeconds: number;
    ms: number;
}

export type Caller = (call: Call) => Promise<Reply>;

async function send(agent: Agent, url: string, call: Call): Promise<Reply> {
    const {path, method, headers, body} = call;
    const sentAt = performance.now();
    const sent = request(url + path, {agent, method, headers}).on('error', noop);
    try {
        const [response] = await once(sent.end(body), 'response');
        return {
            status: response.statusCode,
            shed: (await text(response)).includes('very busy'),
            retryAfterSeconds: Number(response.headers['retry-after'] ?? 0),
            ms: performance.now() - sentAt,
        };
    } catch (error) {
        // The server may close an idle connection just as it is used again.
        if (sent.reusedSocket && ['ECONNRESET', 'EPIPE'].includes(error.code)) {
            return send(agent, url, call);
        }
        throw error;
    }
}

/** Callers with an open connection each, so that what they send at once also arrives at once. */
export function connectCallers(bench: Bench, url: string, count: number): Promise<Caller[]> {
    async function connect() {
        const agent = new Agent({keepAlive: true});
        bench.defer(() => agent.destroy());
        await send(agent, url, {path: '/health'});
        return (call: Call) => send(agent, url, call);
    }
    return Promise.all(range(count).map(limitAsync(connect, OPENING_AT_ONCE)));
}
