import {Refusal} from '@sevenish/contract';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {perServer, type Context} from './context';
import {keyedHash} from './crypto/secrets';

export class RateLimited extends Refusal {
    readonly retryAfterSeconds: number;

    constructor(message: string, retryAfterSeconds: number) {
        super('RATE_LIMITED', message);
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

interface Limit {
    name: string;
    times: number;
    perSeconds: number;
    message: string;
}

interface Limiter {
    /** Counts one use by `key`, and throws past the limit. */
    (context: Context, key: string): Promise<void>;
    /** Takes back a use that turned out not to count. */
    refund(context: Context, key: string): Promise<void>;
}

export const storedKey = (context: Context, key: string): string => keyedHash(context, 'rate limit', key);

/** A limit that all processes share. It takes a connection of its own, so call it before opening a transaction. */
export function defineLimit({name, times, perSeconds, message}: Limit): Limiter {
    const limiter = perServer(
        ({db}) =>
            new RateLimiterPostgres({
                storeClient: db,
                storeType: 'knex',
                tableName: 'rate_limits',
                tableCreated: true,
                clearExpiredByTimeout: false,
                keyPrefix: name,
                points: times,
                duration: perSeconds,
                // Once a key is over its limit, refusing it again needs no query.
                inMemoryBlockOnConsumed: times + 1,
            }),
    );
    async function count(context: Context, key: string): Promise<void> {
        try {
            await limiter(context).consume(storedKey(context, key));
        } catch (error) {
            throw error instanceof RateLimiterRes
                ? new RateLimited(message, Math.ceil(error.msBeforeNext / 1000))
                : error;
        }
    }
    async function refund(context: Context, key: string): Promise<void> {
        await limiter(context).reward(storedKey(context, key));
    }
    return Object.assign(count, {refund});
}
