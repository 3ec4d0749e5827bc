import {mock} from 'node:test';
import pg from 'pg';
import {SET_UP_SESSION} from '../src/platform/database/connect';

// The job queue, the bus and the sockets' renewal run on timers, whatever the test does.
const BACKGROUND = /graphile_worker"?\._private|^(un)?listen |^update "sockets" set "expires_at" = \$1 where id = any/i;

/** Falls due once a minute, on whichever request comes next. */
export const SESSION_CHECK = 'select "id" from "sessions" where "id" = $1 limit $2';

/** The SQL that this process sends while `work` runs, on any connection, apart from setting up a new one. */
export async function allStatementsDuring(work: () => unknown): Promise<string[]> {
    const query = mock.method(pg.Client.prototype, 'query');
    try {
        await work();
        return query.mock.calls
            .map(({arguments: [statement]}) => statement.text ?? statement)
            .filter(sql => sql !== SET_UP_SESSION);
    } finally {
        query.mock.restore();
    }
}

/** The same without what the passing of time causes. Its length is a cost that needs no clock. */
export async function statementsDuring(work: () => unknown): Promise<string[]> {
    return (await allStatementsDuring(work)).filter(sql => !BACKGROUND.test(sql) && sql !== SESSION_CHECK);
}
