import type {OutgoingMessage, ServerFrame} from '@sevenish/contract';
import type {OpenSocket, SocketEvents} from '../../src/definitions/Socket';

const CONNECTION_LOST = 1006;

/** A socket server in memory. It answers pings itself, and a message with whatever `answer` gives. */
export function createFakeSockets(answer: (message: OutgoingMessage) => ServerFrame) {
    const open = new Set<SocketEvents>();

    const toPhone = (phone: SocketEvents, frame: ServerFrame) =>
        sockets.carry(() => open.has(phone) && phone.onText(JSON.stringify(frame)));

    const openSocket: OpenSocket = (_url, given) => {
        const phone = {...given};
        open.add(phone);
        sockets.shakeHands(() => open.has(phone) && phone.onOpen());
        return {
            close: () => open.delete(phone),
            // What a phone has sent may still arrive after it hangs up.
            send(text) {
                const frame = JSON.parse(text);
                sockets.carry(() => toPhone(phone, frame.type === 'ping' ? {type: 'pong'} : answer(frame)));
            },
        };
    };

    const sockets = {
        openSocket,
        /** The network. A test replaces these to drop, delay or repeat what passes. */
        carry: (arrive: () => unknown): unknown => Promise.resolve().then(arrive),
        shakeHands: (arrive: () => unknown): unknown => Promise.resolve().then(arrive),
        count: () => open.size,
        push: (frame: ServerFrame) => open.forEach(phone => toPhone(phone, frame)),
        dropAll: () => [...open].forEach(phone => open.delete(phone) && phone.onClose(CONNECTION_LOST)),
    };
    return sockets;
}
