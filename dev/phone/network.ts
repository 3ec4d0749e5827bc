import type {OpenSocket} from '../../src/definitions/Socket';
import type {Transport} from '../../src/definitions/Transport';
import {xhrTransport} from '../../src/services/api/xhrTransport';
import {openWebSocket} from '../../src/services/socket/webSocket';
import {device, signalOf} from './device';

const CONNECTION_LOST = 1006;

/** The app's own transport, behind the Offline switch. */
export const transport: Transport = request =>
    device.getState().online ? xhrTransport(request) : Promise.reject(new Error('The phone is offline.'));

/** The app's own socket, which drops when the phone goes offline. */
export const openSocket: OpenSocket = (url, events) => {
    let drop: ReturnType<typeof setTimeout>;
    const socket = openWebSocket(url, {...events, onClose: lose});
    const stopWatching = signalOf('online').watch(online => {
        if (!online) {
            drop = setTimeout(() => lose(CONNECTION_LOST));
        }
    });

    function close() {
        clearTimeout(drop);
        stopWatching();
        socket.close();
    }

    function lose(code: number) {
        close();
        events.onClose(code);
    }

    return {send: socket.send, close};
};
