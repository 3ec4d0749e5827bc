import {randomInt} from 'node:crypto';
import {delay, noop} from 'es-toolkit';
import type {Context} from './context';
import {RateLimited, storedKey} from './rateLimit';

// How long a lease stays taken after its process dies.
const LIFE_MS = 60_000;
const RENEW_EVERY_MS = LIFE_MS / 4;
// Gives a cancelled holder time to finish, and slows down callers that retry at once.
const SECOND_TRY_AFTER_MS = 100;
const RETRY_SECONDS = 10;

interface Lease {
    key: string;
    /** The error message when the lease is already taken. */
    message: string;
}

/** Runs `work` for one caller at a time per key, across all processes. Unlike a lock, it holds no connection. */
export async function withLease<T>(context: Context, {key, message}: Lease, work: () => Promise<T>): Promise<T> {
    const {db} = context;
    // Stored with the rate limits, whose rows expire by the real clock. The random `points` identify the holder.
    const held = {key: `lease:${storedKey(context, key)}`, points: randomInt(2 ** 31)};
    async function take(): Promise<boolean> {
        const taken = await db('rateLimits')
            .insert({...held, expire: Date.now() + LIFE_MS}, ['key'])
            .onConflict('key')
            .merge()
            .where('rateLimits.expire', '<', Date.now());
        return taken.length > 0;
    }
    if (!(await take()) && !(await delay(SECOND_TRY_AFTER_MS).then(take))) {
        throw new RateLimited(message, RETRY_SECONDS);
    }
    const row = () => db('rateLimits').where(held);
    const renew = () => row().update({expire: Date.now() + LIFE_MS});
    const renewal = setInterval(() => renew().catch(noop), RENEW_EVERY_MS);
    try {
        return await work();
    } finally {
        clearInterval(renewal);
        await row().delete().catch(noop);
    }
}
