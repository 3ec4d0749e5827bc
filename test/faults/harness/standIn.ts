import express, {type RequestHandler} from 'express';
import type {Bench} from '../../../bench/harness/bench';
import {serve} from '../../../server/test/standIns/serve';

/** An HTTP service on loopback, for as long as the trial lasts. Gives its address. */
export function startStandIn(bench: Bench, answer: RequestHandler): Promise<string> {
    return serve(bench.defer, express().use(express.json(), answer));
}
