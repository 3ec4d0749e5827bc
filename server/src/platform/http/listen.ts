import {once} from 'node:events';
import {createServer as createHttpServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {Server} from '../server';
import {exchangeClassesFor} from './exchangeClasses';

// Longer than the minute for which proxies keep a connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 120_000;
const DRAIN_CHECK_MS = 50;

/** Serves on HOST and PORT. The function returned stops accepting, and resolves once every request has its answer. */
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
            // It is pipelined behind another. Until it has the socket, no hang-up closes it and frees what it took.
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
        // A proxy would send more on those that it keeps alive. Sockets are not among them.
        listener.closeAllConnections();
    };
}
