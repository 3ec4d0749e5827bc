import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type RequestHandler} from 'express';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK} from '../../../bench/harness/processes';

/** An HTTP service on loopback that answers every request in one way. Gives its address. */
export async function startStandIn(bench: Bench, answer: RequestHandler): Promise<string> {
    const listener = express().use(express.json(), answer).listen(0, LOOPBACK);
    await once(listener, 'listening');
    bench.defer(() => listener.close().closeAllConnections());
    return `http://${LOOPBACK}:${(listener.address() as AddressInfo).port}`;
}
