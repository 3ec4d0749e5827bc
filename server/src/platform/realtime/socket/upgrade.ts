import {STATUS_CODES, type IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {CLOSE_CODES, MAX_FRAME_BYTES, SOCKET_PATH} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {WebSocketServer, type WebSocket} from 'ws';
import type {Context} from '../../context';
import {withinCapacity} from '../../http/capacity';
import {networkOfHandshake} from '../../http/network';
import {shares} from '../../http/shares';
import {RateLimited} from '../../rateLimit';
import {Connection} from './Connection';
import {admitFrame, answerFrame} from './frames';
import {hub} from './hub';
import {redeemTicket, type Ticket} from './tickets';

const CLOSED_ABNORMALLY = 1006;

const handshakes = new WebSocketServer({noServer: true, clientTracking: false, maxPayload: MAX_FRAME_BYTES});

function refuse(stream: Duplex, status: number): void {
    const retry = status === 429 || status === 503 ? 'Retry-After: 1\r\n' : '';
    stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${retry}Connection: close\r\n\r\n`, () =>
        stream.destroy(),
    );
}

/** The session may have ended during the handshake, before the hub could hear of it. */
async function confirmSession({db}: Context, connection: Connection): Promise<void> {
    try {
        if (!(await db('sessions').where({id: connection.actor.sessionId}).first('id'))) {
            connection.close(CLOSE_CODES.sessionEnded);
        }
    } catch {
        connection.close(CLOSE_CODES.tryLater);
    }
}

function serve(context: Context, socket: WebSocket, connection: Connection): void {
    hub(context).add(connection);
    socket.on('close', code => hub(context).remove(connection, {vanished: code === CLOSED_ABNORMALLY}));
    socket.on('ping', () => admitFrame(context, connection));
    socket.on('message', async data => {
        if (connection.isOpen && (await admitFrame(context, connection))) {
            answerFrame(context, connection, String(data));
        }
    });
    void confirmSession(context, connection);
}

/** Gives the spent ticket, or the status to refuse with. */
async function admit(context: Context, request: IncomingMessage): Promise<Ticket | number> {
    const [path, query] = String(request.url).split('?');
    if (path !== SOCKET_PATH) {
        return 404;
    }
    const token = new URLSearchParams(query).get('token') ?? '';
    const ticket = await withinCapacity(context, () => redeemTicket(context, token));
    return hub(context).isAccepting() ? (ticket ?? 401) : 503;
}

export async function upgradeToSocket(
    context: Context,
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
): Promise<void> {
    // The HTTP server stops listening for errors once it hands a stream over.
    stream.on('error', noop);
    const ticket = await shares(context)
        .handshakes(networkOfHandshake(context, request), () => admit(context, request))
        .catch(error => (error instanceof RateLimited ? 429 : 503));
    if (typeof ticket === 'number') {
        return refuse(stream, ticket);
    }
    handshakes.handleUpgrade(request, stream, head, socket =>
        serve(context, socket, new Connection(socket, ticket, context.clock)),
    );
}
