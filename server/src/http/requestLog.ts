import {randomUUID} from 'node:crypto';
import type {RequestHandler} from 'express';
import type {Context} from '../context';

/** Logs the route's pattern and never the address, whose path and query can hold a token or a place. */
export function logRequests({log}: Context): RequestHandler {
    return (request, response, next) => {
        const requestId = randomUUID();
        const startedAt = performance.now();
        response.locals.requestId = requestId;
        response.once('close', () => {
            const ms = Math.round(performance.now() - startedAt);
            log.info({requestId, method: request.method, route: request.route?.path, status: response.statusCode, ms});
        });
        next();
    };
}
