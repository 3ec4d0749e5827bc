import type pg from 'pg';
import type {Logger} from 'pino';

const RENEW_EVERY_MS = 10_000;
const ABANDONED_AFTER = '1 minute';
// After an outage every lock is old, and the other processes need time to renew theirs.
const RENEWALS_BEFORE_FREEING = 3;

// The queue's API can't renew a lock, and can only free all of a process's locks at once.
const changeLocks = (change: string, condition: string) => `
    update graphile_worker._private_jobs set ${change}
    where id in (select id from graphile_worker._private_jobs where ${condition} for update skip locked)`;
const RENEW = changeLocks('locked_at = now()', 'id = any($1) and locked_at is not null');
const FREE = changeLocks('locked_at = null, locked_by = null', 'id <> all($1) and locked_at < now() - $2::interval');

/**
 * Renews the locks of the jobs that this process is running, and frees those that nobody renews: the queue itself would
 * leave a killed process's jobs locked for four hours. Gives the function that stops it.
 */
export function tendLocks(pool: Pick<pg.Pool, 'query'>, log: Logger, runningJobIds: () => string[]): () => void {
    let renewalsInARow = 0;
    const timer = setInterval(async () => {
        try {
            await pool.query(RENEW, [runningJobIds()]);
            if (++renewalsInARow >= RENEWALS_BEFORE_FREEING) {
                await pool.query(FREE, [runningJobIds(), ABANDONED_AFTER]);
            }
        } catch (err) {
            renewalsInARow = 0;
            log.warn({err}, 'Could not look for abandoned jobs');
        }
    }, RENEW_EVERY_MS);
    return () => clearInterval(timer);
}
