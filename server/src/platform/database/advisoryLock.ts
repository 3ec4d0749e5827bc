import type {Knex} from 'knex';
import type {RawResult} from './types';

/** Takes an exclusive lock on this name, across all servers, until the transaction ends. */
export async function advisoryLock(trx: Knex, name: string): Promise<void> {
    await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}

/** Takes a shared lock on each name until the transaction ends, waiting for any exclusive holder. */
export async function shareLocks(trx: Knex, names: string[]): Promise<void> {
    await trx.raw('select pg_advisory_xact_lock_shared(hashtextextended(name, 0)) from unnest(?::text[]) as name', [
        names,
    ]);
}

/** Takes a shared lock without waiting. Returns false if someone holds it exclusively. */
export async function tryToShareLock(trx: Knex, name: string): Promise<boolean> {
    const {rows} = await trx.raw<RawResult<{shared: boolean}>>(
        'select pg_try_advisory_xact_lock_shared(hashtextextended(?, 0)) as shared',
        [name],
    );
    return rows[0]!.shared;
}
