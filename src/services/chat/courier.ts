import type {Ack, ServerFrame} from '@sevenish/contract';
import type {UnsentMessage} from '../../entities/thread';
import {ANSWER_TIMEOUT_MS, createLiveLink, type LinkParts} from './liveLink';
import type {Outbox} from './outbox';

export const MAX_FAILURES = 3;

interface CourierEvents {
    /** Whatever happened while there was no socket has to be fetched now. */
    onConnected(): void;
    onSent(message: UnsentMessage, ack: Ack): void;
    onNews(frame: ServerFrame): void;
}

/** Empties the outbox through the socket. Each message waits for the ack of the one before, which keeps the order. */
export function createCourier(outbox: Outbox, parts: LinkParts, events: CourierEvents) {
    let connected = false;
    let failures = 0;
    let underWay: {clientId: string; timeout: ReturnType<typeof setTimeout>} | undefined;

    function sendNext() {
        const message = outbox.nextToSend();
        if (!message) {
            failures = 0;
        } else if (connected && !underWay) {
            const {clientId, conversationId, body, placeId} = message;
            underWay = {clientId, timeout: setTimeout(link.fail, ANSWER_TIMEOUT_MS)};
            link.send({type: 'message', clientId, conversationId, body, placeId});
        }
    }

    function stopWaiting() {
        clearTimeout(underWay?.timeout);
        underWay = undefined;
    }

    function answered(clientId: string) {
        if (clientId === underWay?.clientId) {
            stopWaiting();
            failures = 0;
            sendNext();
        }
    }

    function onFrame(frame: ServerFrame) {
        if (frame.type === 'ack') {
            const message = outbox.remove(frame.clientId);
            if (message) {
                events.onSent(message, frame);
            }
            answered(frame.clientId);
        } else if (frame.type === 'error' && frame.clientId) {
            outbox.refuse(frame.clientId, frame.message);
            answered(frame.clientId);
        } else {
            events.onNews(frame);
        }
    }

    const link = createLiveLink(parts, {
        onFrame,
        onUp() {
            connected = true;
            sendNext();
            events.onConnected();
        },
        onDown(failed) {
            connected = false;
            stopWaiting();
            if (failed && outbox.nextToSend() && ++failures >= MAX_FAILURES) {
                outbox.failWaiting();
            }
        },
    });

    outbox.store.subscribe(sendNext);
    return {setActive: link.setWanted};
}
