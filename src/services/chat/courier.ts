import type {Ack, ServerFrame} from '@sevenish/contract';
import type {UnsentMessage} from '../../entities/thread';
import {ANSWER_TIMEOUT_MS, createLiveLink, type LinkParts} from './liveLink';
import type {Outbox} from './outbox';

const MAX_FAILURES = 3;

interface CourierEvents {
    /** Whatever happened while there was no socket has to be fetched now. */
    onConnected(): void;
    onSent(message: UnsentMessage, ack: Ack): void;
    onNotSent(message: UnsentMessage): void;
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

    /** An answer can come twice, or for a message that has left the outbox meanwhile. */
    function answered(clientId: string, settle: (message: UnsentMessage) => void) {
        const message = outbox.find(clientId);
        if (message) {
            settle(message);
        }
        if (clientId === underWay?.clientId) {
            stopWaiting();
            failures = 0;
            sendNext();
        }
    }

    function onFrame(frame: ServerFrame) {
        if (frame.type === 'ack') {
            answered(frame.clientId, message => {
                events.onSent(message, frame);
                outbox.remove(message.clientId);
            });
        } else if (frame.type === 'error' && frame.clientId) {
            answered(frame.clientId, message => {
                outbox.refuse(message.clientId, frame.message);
                events.onNotSent(message);
            });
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
            const message = outbox.nextToSend();
            if (failed && message && ++failures >= MAX_FAILURES) {
                outbox.failWaiting();
                events.onNotSent(message);
            }
        },
    });

    outbox.store.subscribe(sendNext);
    return {setActive: link.setWanted};
}
