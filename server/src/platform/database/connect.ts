import {Socket} from 'node:net';
import {callbackify} from 'node:util';
import {camelCase, isPlainObject, memoize, noop} from 'es-toolkit';
import knex, {type Knex} from 'knex';
import pg from 'pg';

/** With 3 for jobs and a listener, a process has 15 connections. Six processes fit PostgreSQL's default of 100. */
export const POOL_SIZES = {general: 6, preparedReads: 5};
const CONNECT_TIMEOUT_MS = 5_000;
export const SILENCE_LIMIT_MS = 20_000;
const IDLE_LIMIT_MS = 15_000;
// The idle timeout frees the rows that a crashed server had locked.
const SERVING_SETTINGS = {statement_timeout: '15s', idle_in_transaction_session_timeout: '15s'};
export const SET_UP_SESSION = 'select set_config(key, value, false) from json_each_text($1)';

const {builtins, getTypeParser} = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows come back in the contract's own types: instants and dates as ISO text, counts and sums as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

const fieldName = memoize((column: string) => camelCase(column));
export const columnName = memoize((field: string) => field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

/** All rows of a result have the same columns, so the first gives their names. */
function withFieldNames(rows: Record<string, unknown>[]): unknown[] {
    const names = isPlainObject(rows[0])
        ? Object.keys(rows[0]).map(column => ({column, field: fieldName(column)}))
        : [];
    if (names.every(({column, field}) => column === field)) {
        return rows;
    }
    return rows.map(row => {
        const renamed: Record<string, unknown> = {};
        for (const {column, field} of names) {
            renamed[field] = row[column];
        }
        return renamed;
    });
}

/** After a failover, old connections are dead but look open, and TCP takes 15 minutes to notice. */
function impatientSocket(): Socket {
    const socket = new Socket();
    return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy());
}

interface Options {
    /** For a running server, which must not wait long. Migrations and imports may. */
    serving?: boolean;
    poolSize?: number;
    sessionSettings?: Record<string, string>;
}

/** Not set through start-up `options`: PgBouncer drops those, and options in the URL would replace them. */
async function setUpSession(client: pg.ClientBase, {serving, sessionSettings}: Options): Promise<void> {
    // No statement here runs long enough to repay compiling it.
    const settings = {jit: 'off', ...(serving && SERVING_SETTINGS), ...sessionSettings};
    await client.query(SET_UP_SESSION, [settings]);
}

/** Only a pool calls `onConnect`, so a lone client keeps the database's own settings. */
export function clientConfig(databaseUrl: string, options: Options): pg.PoolConfig {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
        stream: options.serving ? impatientSocket : undefined,
        onConnect: client => setUpSession(client, options),
    };
}

/** Columns are snake_case in SQL and camelCase in code: in the query builder, and in the rows of `raw` too. */
export function connect(databaseUrl: string, options: Options = {}): Knex {
    const afterCreate = callbackify((client: pg.Client) =>
        setUpSession(client, options).catch(async error => {
            // Knex would leave the connection open.
            await client.end();
            throw error;
        }),
    );
    return knex({
        client: 'pg',
        connection: {...clientConfig(databaseUrl, options), types} as Knex.PgConnectionConfig,
        pool: {min: 0, max: options.poolSize ?? POOL_SIZES.general, idleTimeoutMillis: IDLE_LIMIT_MS, afterCreate},
        acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
        // Otherwise an error's message holds the query's values.
        compileSqlOnError: false,
        // Knex would print what it also throws.
        log: {warn: noop},
        wrapIdentifier: (name, quote) => quote(columnName(name)),
        postProcessResponse(result) {
            if (result instanceof pg.Result) {
                result.rows = withFieldNames(result.rows);
                return result;
            }
            return Array.isArray(result) ? withFieldNames(result) : withFieldNames([result])[0];
        },
    });
}

export function isUniqueViolation(error: unknown): boolean {
    return error instanceof pg.DatabaseError && error.code === '23505';
}
