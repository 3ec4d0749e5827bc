import {PAGE_SIZE, parse, Refusal, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import {object, type InferType, type Schema} from 'yup';
import {columnName} from './connect';

export function writeCursor(position: object): string {
    return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** A cursor comes back from a client, so it is checked like any other input. */
export function readCursor<S extends Schema>(schema: S, cursor: string): InferType<S> {
    try {
        return parse(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw Refusal.ofField('cursor', 'This page link is not valid. Start again from the first page.');
    }
}

export interface PageOrder {
    direction: 'asc' | 'desc';
    /** The columns that order the list, the last one unique, each with the schema of its values. Rows select them. */
    columns: Record<string, Schema>;
}

const FOLLOWS = {asc: '>', desc: '<'};

/** Keeps the rows that follow these values, in the order of these columns. */
export function whereAfter(
    query: Knex.QueryBuilder,
    direction: PageOrder['direction'],
    columns: string[],
    values: Knex.Value[],
): Knex.QueryBuilder {
    const tuple = (placeholder: string) => `(${columns.map(() => placeholder).join(', ')})`;
    return query.whereRaw(`${tuple('??')} ${FOLLOWS[direction]} ${tuple('?')}`, [...columns, ...values]);
}

interface Positions<Row, S extends Schema> {
    schema: S;
    of(row: Row): object;
}

/** One page of a list, cut by key so that a late page costs no more than the first. */
export async function readPageWith<Row, S extends Schema>(
    read: (after: InferType<S> | undefined, count: number) => PromiseLike<Row[]>,
    positions: Positions<Row, S>,
    {cursor, limit = PAGE_SIZE.usual}: Paging,
): Promise<Page<Row>> {
    const rows = await read(cursor ? readCursor(positions.schema, cursor) : undefined, limit + 1);
    return {
        items: rows.slice(0, limit),
        nextCursor: rows.length > limit ? writeCursor(positions.of(rows[limit - 1]!)) : null,
    };
}

const fieldOf = (column: string) => column.replace(/.*\./, '');

/** `read` is given the sort values of the previous page's last row. */
function readPageInOrder<Row>(
    read: (after: Knex.Value[] | undefined, count: number) => PromiseLike<Row[]>,
    {columns}: PageOrder,
    paging: Paging,
): Promise<Page<Row>> {
    const keys = Object.entries(columns).map(([column, schema]) => ({field: fieldOf(column), schema}));
    const positions = {
        // Built lazily, because a first page has no cursor to check.
        get schema() {
            return object(Object.fromEntries(keys.map(key => [key.field, key.schema.required()])));
        },
        of: (row: Row) => Object.fromEntries(keys.map(({field}) => [field, row[field as keyof Row]])),
    };
    return readPageWith((after, count) => read(after && keys.map(({field}) => after[field]), count), positions, paging);
}

/** One page of a query that Knex builds. */
export function readPage<Row extends object>(
    query: Knex.QueryBuilder,
    order: PageOrder,
    paging: Paging,
): Promise<Page<Row>> {
    const columns = Object.keys(order.columns);
    query.orderBy(columns.map(column => ({column, order: order.direction})));
    return readPageInOrder<Row>(
        (after, count) => (after ? whereAfter(query, order.direction, columns, after) : query).limit(count),
        order,
        paging,
    );
}

/** One page of a prepared read. `read` puts `pageClauses` at the end of its `where`, and binds `pageValues`. */
export function readPageBySql<Row>(
    read: (pageClauses: string, pageValues: Record<string, Knex.Value>) => PromiseLike<Row[]>,
    order: PageOrder,
    paging: Paging,
): Promise<Page<Row>> {
    const columns = Object.keys(order.columns).map(column => columnName(column));
    const follows = `(${columns}) ${FOLLOWS[order.direction]} (${columns.map((_, n) => `:after${n}`)})`;
    const ending = `order by ${columns.map(column => `${column} ${order.direction}`)} limit :pageSize`;
    return readPageInOrder(
        (after = [], pageSize) =>
            read(after.length > 0 ? `and ${follows} ${ending}` : ending, {
                pageSize,
                ...Object.fromEntries(after.map((value, n) => [`after${n}`, value])),
            }),
        order,
        paging,
    );
}
