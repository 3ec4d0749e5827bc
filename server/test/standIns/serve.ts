import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Serves on loopback until the cleanup that it hands to `defer` runs. Gives the address. */
export async function serve(defer: (cleanup: () => void) => void, service: RequestListener): Promise<string> {
    const listener = createServer({keepAliveTimeout: 0}, service).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    defer(() => listener.close().closeAllConnections());
    return `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
