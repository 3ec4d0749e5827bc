import {randomUUID} from 'node:crypto';
import type {Request, RequestHandler} from 'express';
import type {Context} from '../context';
import {requestSeconds} from '../monitoring/metrics';

/** Keeps only the first segment of a router's mount path, because the rest can hold a token. */
function patternOf({baseUrl, route}: Request): string {
    return baseUrl.split('/', 2).join('/').toLowerCase() + (route?.path ?? '');
}

/** Logs the route's pattern and never the address, whose path and query can hold a token or a place. */
export function logRequests(context: Context): RequestHandler {
    const timings = context.settings.METRICS_PORT ? requestSeconds(context) : undefined;
    return (request, response, next) => {
        const requestId = randomUUID();
        const startedAt = performance.now();
        response.locals.requestId = requestId;
        response.once('close', () => {
            const ms = performance.now() - startedAt;
            const labels = {method: request.method, route: patternOf(request), status: response.statusCode};
            context.log.info({requestId, ...labels, ms: Math.round(ms)});
            timings?.observe(labels, ms / 1000);
        });
        next();
    };
}
