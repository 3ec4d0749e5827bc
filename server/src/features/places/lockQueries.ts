import type {Knex} from 'knex';

/**
 * Holds off other people's changes to these places, their ratings, photos and posts, until the commit. Read only
 * afterwards, so as to see what they wrote. It is not the places' own rows that are locked, since an import holds those
 * for as long as it runs.
 */
export async function lockPlaces(trx: Knex.Transaction, ids: string[] | Knex.QueryBuilder): Promise<void> {
    // An update that its condition rules out still locks the row.
    await trx.raw(
        `insert into place_locks (id) select id from restaurants where id = any(${Array.isArray(ids) ? '?' : 'array ?'})
        order by id for key share on conflict (id) do update set outdated = false where false`,
        [ids],
    );
}

const rowsOf = (trx: Knex.Transaction, ids: string[]) =>
    trx('restaurants').whereRaw('id = any(?)', [ids]).orderBy('id').forNoKeyUpdate();

/** Locks the rows that no import holds, and gives their ids. The caller has locked the places. */
export function lockFreeRows(trx: Knex.Transaction, ids: string[]): Promise<string[]> {
    return rowsOf(trx, ids).skipLocked().pluck('id');
}

/** Only an import waits for a place's row. */
export function lockRowsForImport(trx: Knex.Transaction, ids: string[]): Promise<string[]> {
    return rowsOf(trx, ids).pluck('id');
}
