import {delay, mapValues} from 'es-toolkit';
import type {Request, RequestHandler} from 'express';
import {perServer, type Context} from '../context';
import {createTurns, type Share} from '../turns';
import {networkOf} from './network';

// Two is under half of either pool of database connections.
const OF_A_PERSON = {atOnce: 2, waiting: 100};
const TRANSFERS = {atOnce: 2, waiting: 32};
// A whole campus may be one network.
const LOOK_UPS = {atOnce: 2, waiting: 1024, slow: {afterMs: 4, atOnce: 64}};

/** Each kind of request has its own queues, so that a slow upload or a stalled media store blocks nothing else. */
export const SHARES = {
    tokenChecks: OF_A_PERSON,
    calls: OF_A_PERSON,
    uploads: TRANSFERS,
    downloads: TRANSFERS,
    signedOut: {atOnce: 2, waiting: 256, slow: {afterMs: 20, atOnce: 64}},
    files: LOOK_UPS,
    assets: LOOK_UPS,
    handshakes: LOOK_UPS,
    health: LOOK_UPS,
} satisfies Record<string, Share>;

// A page's work continues after its caller hangs up, and no event marks its end.
const ABANDONED_PAGE_MS = 250;

/** Queues are keyed by a person's id, or else by network. Each process keeps its own, in memory. */
export const shares = perServer(() => mapValues(SHARES, share => createTurns(share)));

/** Whether the request is for a file in the media store. */
export function asksForFile({path}: Request): boolean {
    return path.endsWith('.jpg');
}

function shareOfPage(request: Request): keyof typeof SHARES {
    if (request.path.startsWith('/static/')) {
        return 'assets';
    }
    return asksForFile(request) ? 'files' : 'signedOut';
}

export function sharePages(context: Context): RequestHandler {
    return (request, response, next) =>
        shares(context)[shareOfPage(request)](networkOf(request), async () => {
            if (response.closed) {
                return;
            }
            await new Promise(resolve => {
                response.once('close', resolve);
                next();
            });
            if (!response.writableEnded) {
                await delay(ABANDONED_PAGE_MS);
            }
        });
}
