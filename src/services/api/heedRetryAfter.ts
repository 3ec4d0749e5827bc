import type {EndpointName} from '@sevenish/contract';
import type {HttpReply, HttpRequest, Transport} from '../../definitions/Transport';

// A proxy may name an hour for an outage that ends sooner.
const LONGEST_PAUSE_SECONDS = 60;

/** Until a read's Retry-After has passed, that endpoint gets the same reply again, with no request. */
export function heedRetryAfter(transport: Transport) {
    const pauses = new Map<EndpointName, {reply: HttpReply; since: number; seconds: number}>();

    return async (name: EndpointName, request: HttpRequest): Promise<HttpReply> => {
        const pause = pauses.get(name);
        // Use the absolute difference, since the phone's clock can be put back.
        if (pause && Math.abs(Date.now() - pause.since) < pause.seconds * 1000) {
            return pause.reply;
        }
        const reply = await transport(request);
        const seconds = Math.min(Number(reply.retryAfter), LONGEST_PAUSE_SECONDS);
        if (request.method === 'GET' && reply.status >= 400 && seconds > 0) {
            pauses.set(name, {reply, since: Date.now(), seconds});
        }
        return reply;
    };
}
