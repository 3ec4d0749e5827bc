import type {ClientFrame, ServerFrame} from '@sevenish/contract';
import {attempt, random} from 'es-toolkit';
import type {OpenSocket, Socket} from '../../definitions/Socket';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;
const QUIET_MS = 25_000;
export const ANSWER_TIMEOUT_MS = 10_000;

interface Options {
    openSocket: OpenSocket;
    /** Each address can be used only once. */
    fetchAddress(): Promise<string>;
}

type SocketEvent =
    | Exclude<ServerFrame, {type: 'pong'}>
    /** Whatever happened while there was no socket has to be fetched now. */
    | {type: 'connected'}
    /** `failed` is false when the socket was closed on purpose. */
    | {type: 'disconnected'; failed: boolean};

type EventOf<Type> = Extract<SocketEvent, {type: Type}>;

/** Keeps a socket open for as long as one is wanted, with a heartbeat and a growing wait between attempts. */
export function createSocketClient({openSocket, fetchAddress}: Options) {
    const listeners: ((event: SocketEvent) => void)[] = [];
    let wanted = false;
    let current: {socket?: Socket} | undefined;
    /** Undefined unless an attempt to connect is under way. */
    let awaitingAttempt: (() => void)[] | undefined;
    let retryMs = FIRST_RETRY_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const emit = (event: SocketEvent) => listeners.forEach(listener => listener(event));
    const send = (frame: ClientFrame) => current?.socket?.send(JSON.stringify(frame));

    function next(step: () => void, delayMs: number) {
        clearTimeout(timer);
        timer = setTimeout(step, delayMs);
    }

    function endAttempt() {
        // Deferred, so that the listeners can first mark what is out of date.
        awaitingAttempt?.forEach(run => setTimeout(run, 0));
        awaitingAttempt = undefined;
    }

    function close() {
        endAttempt();
        clearTimeout(timer);
        current?.socket?.close();
        current = undefined;
    }

    function fail() {
        close();
        // Spread out, because a server that restarts drops all its phones at once.
        next(connect, random(retryMs / 2, retryMs));
        retryMs = Math.min(2 * retryMs, SLOWEST_RETRY_MS);
        emit({type: 'disconnected', failed: true});
    }

    function ping() {
        next(fail, ANSWER_TIMEOUT_MS);
        send({type: 'ping'});
    }

    function onOpen() {
        endAttempt();
        ping();
        emit({type: 'connected'});
    }

    function onText(text: string) {
        const [, frame] = attempt<ServerFrame | null, Error>(() => JSON.parse(text));
        next(ping, QUIET_MS);
        if (frame?.type === 'pong') {
            retryMs = FIRST_RETRY_MS;
        } else if (frame) {
            emit(frame);
        }
    }

    async function connect() {
        const own: typeof current = {};
        current = own;
        awaitingAttempt = [];
        try {
            const address = await fetchAddress();
            if (current === own) {
                next(fail, ANSWER_TIMEOUT_MS);
                own.socket = openSocket(address, {onOpen, onText, onClose: fail});
            }
        } catch {
            if (current === own) {
                fail();
            }
        }
    }

    return {
        send,
        /** Gives up on the present socket, and tries another. */
        fail,

        on<Type extends SocketEvent['type']>(type: Type, listener: (event: EventOf<Type>) => void) {
            listeners.push(event => event.type === type && listener(event as EventOf<Type>));
        },

        /** Runs once the present attempt to connect has worked or failed, or at once if there is none. */
        afterAttempt(run: () => void) {
            if (awaitingAttempt) {
                awaitingAttempt.push(run);
            } else {
                run();
            }
        },

        setWanted(value: boolean) {
            if (value === wanted) {
                return;
            }
            wanted = value;
            retryMs = FIRST_RETRY_MS;
            if (wanted) {
                void connect();
            } else {
                close();
                emit({type: 'disconnected', failed: false});
            }
        },
    };
}

export type SocketClient = ReturnType<typeof createSocketClient>;
