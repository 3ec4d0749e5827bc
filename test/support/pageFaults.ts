import type {BrowserContext} from '@playwright/test';

// Chromium logs these itself for every refusal and lost connection, which tests cause on purpose.
const NETWORK_NOTE = /^(Failed to load resource|WebSocket connection to)/;
const LOOPBACK = ['127.0.0.1', 'localhost'];

/** A page may load only from its own server, and lead only to another of the test's, such as a pretend provider. */
function leavesOurServer(url: string, fromUrl?: string) {
    const {host, hostname} = new URL(url);
    return host !== '' && (fromUrl ? host !== new URL(fromUrl).host : !LOOPBACK.includes(hostname));
}

/** Adds to `faults` each error that a page logs or throws, each 500, and each request to someone else. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
    const check = (url: string, fromUrl?: string) =>
        leavesOurServer(url, fromUrl) && faults.push(`A request left our server: ${url}`);

    context.on('weberror', thrown => faults.push(thrown.error().stack || String(thrown.error())));
    context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) {
            faults.push(message.text());
        }
    });
    context.on('response', response => response.status() === 500 && faults.push(`500 from ${response.url()}`));
    context.on('request', request =>
        check(request.url(), request.isNavigationRequest() ? undefined : request.frame().url()),
    );
    context.on('page', page => page.on('websocket', socket => check(socket.url(), page.url())));
}
