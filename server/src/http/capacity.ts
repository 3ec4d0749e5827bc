import {Refusal} from '@sevenish/contract';
import type {RequestHandler, Response} from 'express';
import {perServer, type Context} from '../context';

/** What one process takes on at once. Past it, a quick refusal serves people better than a queue that only grows. */
const CAPACITY = {calls: 256, pages: 512, uploadBytes: 200_000_000};

type Resource = keyof typeof CAPACITY;

const inUse = perServer((): Record<Resource, number> => ({calls: 0, pages: 0, uploadBytes: 0}));

/** Takes a share or refuses, and gives the function that returns it. */
function reserve(context: Context, resource: Resource, amount = 1): () => void {
    const used = inUse(context);
    if (used[resource] + amount > CAPACITY[resource]) {
        throw new Refusal('UNAVAILABLE', 'Sevenish is very busy. Please try again in a moment.');
    }
    used[resource] += amount;
    return () => {
        used[resource] -= amount;
    };
}

export async function withinCapacity<T>(context: Context, call: () => Promise<T>): Promise<T> {
    const release = reserve(context, 'calls');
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
    return (_request, response, next) => {
        reserveUntilAnswered(context, response, 'pages');
        next();
    };
}
