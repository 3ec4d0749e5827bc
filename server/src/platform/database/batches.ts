import type {Knex} from 'knex';

export const BATCH_SIZE = 200;

/**
 * Every row of a query, in the order of `columns`, of which the last is unique. It reads a batch only when the one
 * before has been taken, and holds no connection in between.
 */
export async function* eachRow<Row extends object, Item = Row>(
    query: Knex.QueryBuilder,
    columns: string[],
    toItem?: (row: Row) => Item,
): AsyncGenerator<Item> {
    const each = (placeholder: string) => columns.map(() => placeholder).join(', ');
    const batch = query
        .clone()
        .select(query.client.raw(`array[${each('??::text')}] as batch_key`, columns))
        .orderBy(columns)
        .limit(BATCH_SIZE);
    let after: string[] | undefined;
    let rows;
    do {
        const next = batch.clone();
        rows = await (after ? next.whereRaw(`(${each('??')}) > (${each('?')})`, [...columns, ...after]) : next);
        for (const {batchKey, ...row} of rows) {
            after = batchKey;
            yield toItem ? toItem(row) : row;
        }
    } while (rows.length === BATCH_SIZE);
}
