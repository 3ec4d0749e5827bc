import type {Knex} from 'knex';

/** Waits until no other transaction, on any server, holds this name, and holds it until this one ends. */
export async function advisoryLock(trx: Knex, name: string): Promise<void> {
    await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}
