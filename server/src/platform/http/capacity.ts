import {endpoints, Refusal} from '@sevenish/contract';
import {mapValues} from 'es-toolkit';
import type {RequestHandler, Response} from 'express';
import {perServer, type Context} from '../context';
import {sendRefusal} from './errors';
import {asksForFile} from './shares';

/** How much one process handles at once. Beyond this it refuses quickly instead of building up a queue. */
export const CAPACITY = {calls: 256, downloads: 32, pages: 512, photos: 512, uploadBytes: 200_000_000};
const BUSY = new Refusal('UNAVAILABLE', 'Sevenish is very busy. Please try again in a moment.');

type Resource = keyof typeof CAPACITY;

const inUse = perServer((): Record<Resource, number> => mapValues(CAPACITY, () => 0));

/** Reserves capacity or throws. Returns a function that releases it. */
function reserve(context: Context, resource: Resource, amount = 1): () => void {
    const used = inUse(context);
    if (used[resource] + amount > CAPACITY[resource]) {
        throw BUSY;
    }
    used[resource] += amount;
    return () => {
        used[resource] -= amount;
    };
}

export async function withinCapacity<T>(
    context: Context,
    call: () => Promise<T>,
    resource: Resource = 'calls',
): Promise<T> {
    const release = reserve(context, resource);
    try {
        return await call();
    } finally {
        release();
    }
}

export function reserveUntilAnswered(context: Context, response: Response, resource: Resource, amount = 1): void {
    // A caller that has hung up gives no further close event.
    if (!response.closed) {
        response.once('close', reserve(context, resource, amount));
    }
}

export function admitPages(context: Context): RequestHandler {
    return (request, response, next) => {
        // Counted apart, so that a stalled media store doesn't stop people from signing in.
        reserveUntilAnswered(context, response, asksForFile(request) ? 'photos' : 'pages');
        next();
    };
}

/** Runs before routing, so that refusing a flood of requests is cheap. */
export function refuseWhenFull(context: Context): RequestHandler {
    return (request, response, next) =>
        inUse(context).calls < CAPACITY.calls || request.path === endpoints.checkHealth.path
            ? next()
            : sendRefusal(request, response, BUSY);
}
