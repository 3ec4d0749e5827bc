import {retry} from 'es-toolkit';
import type {Knex} from 'knex';

const DEADLOCK = '40P01';

/**
 * For a change that goes through several features, and so can't take its locks in one order. When PostgreSQL ends it to
 * break a deadlock, it runs again, so it must do nothing outside `trx`.
 */
export function retriedTransaction<T>(db: Knex, change: (trx: Knex.Transaction) => Promise<T>): Promise<T> {
    return retry(() => db.transaction(change), {
        retries: 3,
        shouldRetry: error => (error as {code?: unknown}).code === DEADLOCK,
    });
}
