import {Refusal} from '@sevenish/contract';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {perServer, type Context} from '../context';
import {keyedHash} from './secrets';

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

/**
 * A limit that all processes share. The function returned counts one use by `key`, and throws past the limit.
 * It takes a connection of its own, so call it before opening a transaction.
 */
export function defineLimit({
    name,
    times,
    perSeconds,
    message,
}: Limit): (context: Context, key: string) => Promise<void> {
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
    return async (context, key) => {
        try {
            await limiter(context).consume(keyedHash(context, 'rate limit', key));
        } catch (error) {
            throw error instanceof RateLimiterRes
                ? new RateLimited(message, Math.ceil(error.msBeforeNext / 1000))
                : error;
        }
    };
}
