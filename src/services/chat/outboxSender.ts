import type {Ack} from '@sevenish/contract';
import type {UnsentMessage} from '../../entities/thread';
import {ANSWER_TIMEOUT_MS, type SocketClient} from '../socket/socketClient';
import type {Outbox} from './outbox';

const MAX_FAILURES = 3;

interface SenderEvents {
    onSent(message: UnsentMessage, ack: Ack): void;
    onNotSent(message: UnsentMessage): void;
}

/** Empties the outbox through the socket. Each message waits for the ack of the one before, which keeps the order. */
export function startOutboxSender(
    outbox: Outbox,
    socket: Pick<SocketClient, 'on' | 'send' | 'fail'>,
    events: SenderEvents,
): void {
    let connected = false;
    let failures = 0;
    let underWay: {clientId: string; timeout: ReturnType<typeof setTimeout>} | undefined;

    function sendNext() {
        const message = outbox.nextToSend();
        if (!message) {
            failures = 0;
        } else if (connected && !underWay) {
            const {clientId, conversationId, body, placeId} = message;
            underWay = {clientId, timeout: setTimeout(socket.fail, ANSWER_TIMEOUT_MS)};
            socket.send({type: 'message', clientId, conversationId, body, placeId});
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

    socket.on('ack', ack =>
        answered(ack.clientId, message => {
            events.onSent(message, ack);
            outbox.remove(message.clientId);
        }),
    );

    socket.on('error', error => {
        if (error.clientId) {
            answered(error.clientId, message => {
                outbox.refuse(message.clientId, error.message);
                events.onNotSent(message);
            });
        }
    });

    socket.on('connected', () => {
        connected = true;
        sendNext();
    });

    socket.on('disconnected', ({failed}) => {
        connected = false;
        stopWaiting();
        const message = outbox.nextToSend();
        if (failed && message && ++failures >= MAX_FAILURES) {
            outbox.failWaiting();
            events.onNotSent(message);
        }
    });

    outbox.store.subscribe(sendNext);
}
