import {PAGE_SIZE, parse, Refusal, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import {object, type InferType, type Schema} from 'yup';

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

/** Keeps the rows that follow these values, in the order of these columns. */
export function whereAfter(
    query: Knex.QueryBuilder,
    direction: PageOrder['direction'],
    columns: string[],
    values: Knex.Value[],
): Knex.QueryBuilder {
    const tuple = (placeholder: string) => `(${columns.map(() => placeholder).join(', ')})`;
    return query.whereRaw(`${tuple('??')} ${direction === 'asc' ? '>' : '<'} ${tuple('?')}`, [...columns, ...values]);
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

/** The same for a query that Knex builds. */
export function readPage<Row extends object>(
    query: Knex.QueryBuilder,
    {direction, columns}: PageOrder,
    paging: Paging,
): Promise<Page<Row>> {
    const keys = Object.entries(columns).map(([column, schema]) => ({
        column,
        schema,
        field: column.replace(/.*\./, ''),
    }));

    function read(after: Record<string, Knex.Value> | undefined, count: number): PromiseLike<Row[]> {
        if (after) {
            const values = keys.map(key => after[key.field]!);
            whereAfter(query, direction, Object.keys(columns), values);
        }
        return query.orderBy(keys.map(({column}) => ({column, order: direction}))).limit(count);
    }

    const positions = {
        // A first page has no cursor to check.
        get schema() {
            return object(Object.fromEntries(keys.map(key => [key.field, key.schema.required()])));
        },
        of: (row: Row) => Object.fromEntries(keys.map(({field}) => [field, row[field as keyof Row]])),
    };
    return readPageWith(read, positions, paging);
}
