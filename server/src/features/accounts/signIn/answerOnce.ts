import type {OutgoingHttpHeaders} from 'node:http';
import {delay, pick} from 'es-toolkit';
import type {Request, RequestHandler, Response} from 'express';
import type {Context} from '../../../platform/context';
import {recordsOf} from './recordQueries';

const KEPT_SECONDS = 30;
const POLL_MS = 100;
// A stored reply can quote what was posted, so its size is bounded. No real sign-in is this long.
const MAX_REQUEST_LENGTH = 8_192;

interface Reply {
    status: number;
    headers: OutgoingHttpHeaders;
    body: string;
}

function beforeReplying(response: Response, keep: (reply: Reply) => Promise<void>): void {
    const end = response.end.bind(response);
    response.end = ((body: string | Buffer = '') => {
        const headers = pick(response.getHeaders(), ['content-type', 'location', 'retry-after', 'set-cookie']);
        void keep({status: response.statusCode, headers, body: String(body)}).then(() => end(body));
        return response;
    }) as Response['end'];
}

/**
 * For a step that works once. On a second tap, a browser drops the request that is under way and sends it again, so the
 * repeat waits for the first one's reply and gets a copy. `senderOf` gives a secret that only that browser holds.
 */
export function answerOnce(
    context: Context,
    senderOf: (request: Request) => unknown = ({cookies}) => cookies.browser,
): RequestHandler {
    const answers = recordsOf<{reply?: Reply}>(context, 'Answer');

    return async (request, response, next) => {
        const sender = senderOf(request);
        const key = JSON.stringify([sender, request.method, request.originalUrl, request.body]);
        if (!sender || key.length > MAX_REQUEST_LENGTH) {
            return next();
        }
        while (!(await answers.claim(key, {}, KEPT_SECONDS))) {
            const reply = (await answers.find(key))?.reply;
            if (reply) {
                response.status(reply.status).set(reply.headers).end(reply.body);
            }
            if (reply || response.closed) {
                return;
            }
            await delay(POLL_MS);
        }
        // The reply is kept as text, so it mustn't be compressed first.
        delete request.headers['accept-encoding'];
        beforeReplying(response, reply =>
            answers.upsert(key, {reply}, KEPT_SECONDS).catch(err => context.log.warn({err}, 'A reply wasn’t kept')),
        );
        next();
    };
}
