import {mock} from 'node:test';
import pg from 'pg';

// The job queue, the bus and the sockets' renewal run on timers, whatever the test does.
const BACKGROUND =
    /graphile_worker"?\.(_private|force_unlock)|^(un)?listen |^update "sockets" set "expires_at" = \$1 where id = any/i;

/** The SQL that this process sends while `work` runs, on any connection. Its length is a cost that needs no clock. */
export async function statementsDuring(work: () => unknown): Promise<string[]> {
    const query = mock.method(pg.Client.prototype, 'query');
    try {
        await work();
        const statements = query.mock.calls.map(({arguments: [statement]}) => statement.text ?? statement);
        return statements.filter(sql => !BACKGROUND.test(sql));
    } finally {
        query.mock.restore();
    }
}
