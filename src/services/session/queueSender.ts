import {random} from 'es-toolkit';
import {isRefusal, isTemporary} from '../api/errors';
import type {Core} from '../createCore';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

interface Queue<T> {
    /** Oldest first. `onSent` and `onRefused` must take their item out of these. */
    toSend(): T[];
    /** Must be safe to send twice. */
    request(item: T): Promise<unknown>;
    onSent(item: T): void;
    onRefused(item: T, error: unknown): void;
    /** Called when the remaining items have to wait. */
    onStalled?(): void;
    onEmptied(): unknown;
}

/** Sends a queue's writes one at a time, and tries again until the server has taken or refused each. */
export function createQueueSender<T>(connection: Core['connection'], queue: Queue<T>) {
    let underWay = false;
    let failures = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function tryLater() {
        queue.onStalled?.();
        if (connection.isOnline()) {
            retry = setTimeout(sendAll, Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS) * random(0.8, 1));
        }
    }

    async function sendInTurn() {
        for (let next = queue.toSend()[0]; next; next = queue.toSend()[0]) {
            try {
                await queue.request(next);
                queue.onSent(next);
            } catch (error) {
                // Meanwhile the person may have changed their mind, or the session ended.
                if (queue.toSend().includes(next)) {
                    if (isTemporary(error) || isRefusal(error, 'UNAUTHENTICATED')) {
                        return tryLater();
                    }
                    queue.onRefused(next, error);
                }
            }
        }
        failures = 0;
        queue.onEmptied();
    }

    function sendAll() {
        clearTimeout(retry);
        if (!underWay && queue.toSend().length > 0) {
            underWay = true;
            void sendInTurn().finally(() => (underWay = false));
        }
    }

    connection.watch(online => online && sendAll());
    return {sendAll, stop: () => clearTimeout(retry)};
}
