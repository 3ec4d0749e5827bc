import type {ClientFrame, ServerFrame} from '@sevenish/contract';
import {attempt, random} from 'es-toolkit';
import type {OpenSocket, Socket} from '../../definitions/Socket';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;
const QUIET_MS = 25_000;
export const ANSWER_TIMEOUT_MS = 10_000;

export interface LinkParts {
    openSocket: OpenSocket;
    /** An address works once. */
    fetchAddress(): Promise<string>;
}

interface LinkEvents {
    onUp(): void;
    /** `failed` is false when the link was closed on purpose. */
    onDown(failed: boolean): void;
    onFrame(frame: ServerFrame): void;
}

/** Keeps a socket open for as long as one is wanted, with a heartbeat and a growing wait between attempts. */
export function createLiveLink({openSocket, fetchAddress}: LinkParts, events: LinkEvents) {
    let wanted = false;
    let current: {socket?: Socket} | undefined;
    let retryMs = FIRST_RETRY_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const send = (frame: ClientFrame) => current?.socket?.send(JSON.stringify(frame));

    function next(step: () => void, delayMs: number) {
        clearTimeout(timer);
        timer = setTimeout(step, delayMs);
    }

    function hangUp() {
        clearTimeout(timer);
        current?.socket?.close();
        current = undefined;
    }

    function fail() {
        hangUp();
        // Spread out, because a server that restarts drops all its phones at once.
        next(connect, random(retryMs / 2, retryMs));
        retryMs = Math.min(2 * retryMs, SLOWEST_RETRY_MS);
        events.onDown(true);
    }

    function ping() {
        next(fail, ANSWER_TIMEOUT_MS);
        send({type: 'ping'});
    }

    function onOpen() {
        ping();
        events.onUp();
    }

    function onText(text: string) {
        const [, frame] = attempt<ServerFrame | null, Error>(() => JSON.parse(text));
        next(ping, QUIET_MS);
        if (frame?.type === 'pong') {
            retryMs = FIRST_RETRY_MS;
        } else if (frame) {
            events.onFrame(frame);
        }
    }

    async function connect() {
        const own: typeof current = {};
        current = own;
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

        setWanted(value: boolean) {
            if (value === wanted) {
                return;
            }
            wanted = value;
            retryMs = FIRST_RETRY_MS;
            if (wanted) {
                void connect();
            } else {
                hangUp();
                events.onDown(false);
            }
        },
    };
}
