import type {Knex} from 'knex';
import {columnName} from './connect';

// One JSON parameter carries any number of rows, where a statement can take only 65,535 values.
function rowsAsTable(trx: Knex, table: string, rows: object[]): Knex.Raw {
    const names = Object.keys(rows[0]!).map(field => ({field, column: columnName(field)}));
    // Copies of one object share its shape, which makes them quick to fill and to write out.
    const blank = Object.fromEntries<unknown>(names.map(({column}) => [column, null]));
    const records = (rows as Record<string, unknown>[]).map(row => {
        const record = {...blank};
        names.forEach(({field, column}) => (record[column] = row[field] ?? undefined));
        return record;
    });
    return trx.raw('json_populate_recordset(null::??, ?) as given', [table, JSON.stringify(records)]);
}

/** Inserts rows that all have the same fields, in one statement. */
export async function insertRows(trx: Knex, table: string, rows: object[]): Promise<void> {
    if (rows[0]) {
        const bindings = {table, fields: Object.keys(rows[0]), given: rowsAsTable(trx, table, rows)};
        await trx.raw('insert into :table: (:fields:) select :fields: from :given', bindings);
    }
}

/** Updates by id, in one statement, rows that all have the same fields. */
export async function updateRows(trx: Knex, table: string, rows: {id: string | number}[]): Promise<void> {
    if (rows[0]) {
        const fields = Object.keys(rows[0]);
        await trx.raw('update :table: as stored set (:fields:) = (:values:) from :given where given.id = stored.id', {
            table,
            fields,
            values: fields.map(field => `given.${field}`),
            given: rowsAsTable(trx, table, rows),
        });
    }
}
