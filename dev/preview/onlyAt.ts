import type {RequestHandler} from 'express';

/** Sign-in works only on the server's own origin, and no site that points its name at loopback may read the inbox. */
export function onlyAt(origin: string): RequestHandler {
    const {host} = new URL(origin);
    return (request, response, next) =>
        request.headers.host === host ? next() : response.redirect(origin + request.originalUrl);
}
