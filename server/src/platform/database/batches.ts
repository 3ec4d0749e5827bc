import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import {whereAfter} from './paging';

export const BATCH_SIZE = 200;

/**
 * A query's rows, in the order of `columns`, of which the last is unique. It reads a batch only when the one before
 * has been taken, and holds no connection in between.
 */
export async function* eachBatch<Row extends object>(
    query: Knex.QueryBuilder,
    columns: string[],
): AsyncGenerator<Row[]> {
    const batch = query
        .clone()
        .select(query.client.raw(`array[${columns.map(() => '??::text').join(', ')}] as batch_key`, columns))
        .orderBy(columns)
        .limit(BATCH_SIZE);
    let rows: {batchKey: string[]}[] = [];
    do {
        const [next, after] = [batch.clone(), rows.at(-1)?.batchKey];
        rows = await (after ? whereAfter(next, 'asc', columns, after) : next);
        yield rows.map(row => omit(row, ['batchKey']) as Row);
    } while (rows.length === BATCH_SIZE);
}

/** Like `eachBatch`, but yields one row at a time. */
export async function* eachRow<Row extends object, Item = Row>(
    query: Knex.QueryBuilder,
    columns: string[],
    toItem = (row: Row) => row as object as Item,
): AsyncGenerator<Item> {
    for await (const rows of eachBatch<Row>(query, columns)) {
        yield* rows.map(row => toItem(row));
    }
}
