import {CLOSE_CODES, MAX_CLIENT_ID_LENGTH, Refusal} from '@sevenish/contract';
import {attempt} from 'es-toolkit';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {perServer, type Context} from '../../context';
import type {FrameHandler} from '../../feature';
import {withCurrentIds} from '../../movedIds';
import type {Connection} from './Connection';

export const FRAME_LIMIT = {points: 300, duration: 10};

// Each server counts for itself: a shared count would cost more than storing the message.
const frameLimiter = perServer(() => new RateLimiterMemory(FRAME_LIMIT));

const frameHandlers = perServer(
    ({features}) =>
        new Map<unknown, FrameHandler>([
            ...features.flatMap(({frames = {}}) => Object.entries(frames)),
            ['ping', (_context, connection) => connection.send({type: 'pong'})],
        ]),
);

/** Counts a frame against its sender. One too many ends the socket, so that no later message overtakes it. */
export async function admitFrame(context: Context, connection: Connection): Promise<boolean> {
    try {
        await frameLimiter(context).consume(connection.actor.id);
    } catch {
        if (connection.isOpen) {
            connection.refuse(new Refusal('RATE_LIMITED', 'You’re sending too fast. Wait a few seconds.'));
            connection.close(CLOSE_CODES.tooFrequent);
        }
        return false;
    }
    return true;
}

export function answerFrame(context: Context, connection: Connection, text: string): void {
    const [, frame] = attempt<{type?: unknown; clientId?: unknown} | null, Error>(() => JSON.parse(text));
    try {
        const handlers = frameHandlers(context);
        const handler = handlers.get(frame?.type);
        if (!handler) {
            const types = [...handlers.keys()].join(' or ');
            throw new Refusal('INVALID_INPUT', `A frame must be a JSON object whose type is ${types}.`);
        }
        handler(context, connection, withCurrentIds(context, frame!));
    } catch (error) {
        const clientId =
            typeof frame?.clientId === 'string' ? frame.clientId.slice(0, MAX_CLIENT_ID_LENGTH) : undefined;
        connection.refuse(
            error instanceof Refusal ? error : new Refusal('INVALID_INPUT', 'This frame could not be read.'),
            clientId,
        );
    }
}
