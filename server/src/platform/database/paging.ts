import {PAGE_SIZE, parse, Refusal, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {InferType, Schema} from 'yup';
import {object} from 'yup';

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

/** One page of a query, cut by key so that a late page costs no more than the first. */
export async function readPage<Row extends object>(
    query: Knex.QueryBuilder,
    {direction, columns}: PageOrder,
    {cursor, limit = PAGE_SIZE.usual}: Paging,
): Promise<Page<Row>> {
    const keys = Object.entries(columns).map(([column, schema]) => ({
        column,
        schema,
        field: column.replace(/.*\./, ''),
    }));
    if (cursor) {
        const after = readCursor(
            object(Object.fromEntries(keys.map(key => [key.field, key.schema.required()]))),
            cursor,
        );
        const tuple = (placeholder: string) => `(${keys.map(() => placeholder).join(', ')})`;
        query.whereRaw(`${tuple('??')} ${direction === 'asc' ? '>' : '<'} ${tuple('?')}`, [
            ...keys.map(key => key.column),
            ...keys.map(key => after[key.field]),
        ]);
    }
    const rows: Row[] = await query.orderBy(keys.map(({column}) => ({column, order: direction}))).limit(limit + 1);
    const items = rows.slice(0, limit);
    const last = items.at(-1) as Record<string, unknown>;
    const hasMore = rows.length > limit;
    return {
        items,
        nextCursor: hasMore ? writeCursor(Object.fromEntries(keys.map(({field}) => [field, last[field]]))) : null,
    };
}
