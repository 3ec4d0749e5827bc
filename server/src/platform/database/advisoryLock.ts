import type {Knex} from 'knex';
import type {RawResult} from './types';

/** Waits until no other transaction, on any server, holds this name, and holds it until this one ends. */
export async function advisoryLock(trx: Knex, name: string): Promise<void> {
    await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}

/** Waits for whoever holds one of these names, and keeps anyone from taking them until this transaction ends. */
export async function shareLocks(trx: Knex, names: string[]): Promise<void> {
    await trx.raw('select pg_advisory_xact_lock_shared(hashtextextended(name, 0)) from unnest(?::text[]) as name', [
        names,
    ]);
}

/** Keeps anyone from taking that lock until the commit. False, at once, if someone has it. */
export async function tryToShareLock(trx: Knex, name: string): Promise<boolean> {
    const {rows} = await trx.raw<RawResult<{shared: boolean}>>(
        'select pg_try_advisory_xact_lock_shared(hashtextextended(?, 0)) as shared',
        [name],
    );
    return rows[0]!.shared;
}
