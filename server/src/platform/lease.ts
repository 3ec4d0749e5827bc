import {randomInt} from 'node:crypto';
import {delay, noop} from 'es-toolkit';
import type {Context} from './context';
import {RateLimited, storedKey} from './rateLimit';

// So long does the work of a process that died stand in the way.
const LIFE_MS = 60_000;
const RENEW_EVERY_MS = LIFE_MS / 4;
// Lets a holder that was just cancelled finish, and keeps whoever asks again at once from doing so without pause.
const SECOND_TRY_AFTER_MS = 100;
const RETRY_SECONDS = 10;

interface Lease {
    key: string;
    /** For whoever finds it taken. */
    message: string;
}

/** Runs work of which all processes together allow one at a time. Unlike a lock, it holds no connection meanwhile. */
export async function withLease<T>(context: Context, {key, message}: Lease, work: () => Promise<T>): Promise<T> {
    const {db} = context;
    // A row among the rate limits, which expire by the real clock. Its points tell one holder from the next.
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
