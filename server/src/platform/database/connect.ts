import {Socket} from 'node:net';
import {camelCase, isPlainObject, memoize, noop} from 'es-toolkit';
import knex, {type Knex} from 'knex';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5_000;
export const SILENCE_LIMIT_MS = 20_000;
const IDLE_LIMIT_MS = 15_000;
// The second frees the rows that a vanished server had locked.
const SERVING_OPTIONS = '-c statement_timeout=15s -c idle_in_transaction_session_timeout=15s';

const {builtins, getTypeParser} = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows come back in the contract's own types: instants and dates as ISO text, counts and sums as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

const fieldName = memoize((column: string) => camelCase(column));
const columnName = memoize((field: string) => field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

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

/** After a failover the old connections are dead but look open, and TCP takes a quarter of an hour to say so. */
function impatientSocket(): Socket {
    const socket = new Socket();
    return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy());
}

interface Options {
    /** For a running server, which must not wait long. Migrations and imports may. */
    serving?: boolean;
    poolSize?: number;
    sessionOptions?: string;
}

export function clientConfig(databaseUrl: string, {serving, sessionOptions = ''}: Options): pg.ClientConfig {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
        stream: serving ? impatientSocket : undefined,
        // No statement here runs long enough to repay compiling it.
        options: `-c jit=off ${serving ? SERVING_OPTIONS : ''} ${sessionOptions}`,
    };
}

/** Columns are snake_case in SQL and camelCase in code: in the query builder, and in the rows of `raw` too. */
export function connect(databaseUrl: string, options: Options = {}): Knex {
    return knex({
        client: 'pg',
        connection: {...clientConfig(databaseUrl, options), types} as Knex.PgConnectionConfig,
        pool: {min: 0, max: options.poolSize ?? POOL_SIZE, idleTimeoutMillis: IDLE_LIMIT_MS},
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
