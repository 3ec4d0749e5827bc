import type {Knex} from 'knex';

/** An instant is read as ISO text, and may be written as a Date. */
type Written<Row> = Knex.DbRecord<{[Column in keyof Row]: Row[Column] | (Column extends `${string}At` ? Date : never)}>;

/** An entry of Knex's `Tables`. `Differently` has the columns that are written as another type than they are read. */
export type Table<Row, Differently = unknown> = Knex.CompositeTableType<
    Row,
    Written<Omit<Row, keyof Differently> & Differently>
>;

/** A query whose joins or aliases hide its rows' type from Knex. It may be narrowed by any column. */
export type Query<Row> = Knex.QueryBuilder<any, Row[]>;

/** What `raw` resolves to. */
export interface RawResult<Row = never> {
    rows: Row[];
    rowCount: number;
}

/** Called on a row once it is locked, and before it changes. It refuses by throwing. */
export type Precondition<Row> = (stored: Row) => void;
