import {once} from 'node:events';
import {createServer as createHttpServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {Server} from '../server';
import {exchangeClassesFor} from './exchangeClasses';

// Longer than the minute for which proxies keep a connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 120_000;
const DRAIN_CHECK_MS = 50;

/** Serves on HOST and PORT. Returns a function that stops accepting and waits for open requests to finish. */
export async function listen({context, app, upgrade}: Server): Promise<() => Promise<void>> {
    const {HOST, PORT} = context.settings;
    let unanswered = 0;
    const answered = () => unanswered--;
    const listener = createHttpServer({
        ...exchangeClassesFor(app),
        keepAliveTimeout: KEEP_ALIVE_MS,
        requestTimeout: REQUEST_TIMEOUT_MS,
    });
    // Ends a download that its caller has stopped reading.
    listener.setTimeout(REQUEST_TIMEOUT_MS);

    function serve(request: IncomingMessage, response: ServerResponse): void {
        unanswered++;
        response.once('close', answered);
        if (!listener.listening) {
            response.setHeader('Connection', 'close');
        }
        app(request, response);
    }

    listener.on('upgrade', upgrade).on('request', (request, response) => {
        if (response.socket) {
            serve(request, response);
        } else {
            // A pipelined request waits for the socket. Until then, a hang-up wouldn't release what it reserved.
            response.once('socket', () => serve(request, response));
        }
    });
    await once(listener.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
        throw new Error(`Can’t listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`);
    });

    return async () => {
        listener.close();
        while (unanswered > 0) {
            await new Promise(resolve => setTimeout(resolve, DRAIN_CHECK_MS));
        }
        // A proxy would keep sending on keep-alive connections. This doesn't close WebSockets.
        listener.closeAllConnections();
    };
}
