import type {OpenSocket} from '../../definitions/Socket';

const CLOSED_ABNORMALLY = 1006;

/** The real socket, for a phone and a browser alike. An error needs no handler, since a close always follows it. */
export const openWebSocket: OpenSocket = (url, events) => {
    const socket = new WebSocket(url);
    socket.onopen = () => events.onOpen();
    socket.onmessage = ({data}) => events.onText(String(data));
    socket.onclose = ({code}) => events.onClose(code ?? CLOSED_ABNORMALLY);
    return {
        send: text => socket.send(text),
        close() {
            socket.onopen = socket.onmessage = socket.onclose = null;
            socket.close();
        },
    };
};
