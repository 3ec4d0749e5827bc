import type {Knex} from 'knex';
import type {Bench} from '../../../bench/harness/bench';
import {scriptLaunch, startProcess, type Launch} from '../../../bench/harness/processes';
import {seedingContext, SERVER_SCRIPT, type Site} from '../../../bench/harness/server';

/** One process of the production server, with all that the helpers in server/test need of it. */
export async function startServer(bench: Bench, site: Site, {environment, ...launch}: Partial<Launch> = {}) {
    const listener = await startProcess(bench, port => ({
        ...scriptLaunch(SERVER_SCRIPT, {...site.environment, ...environment}, port),
        ...launch,
    }));
    return {...site, ...listener, context: await seedingContext(bench, site, listener.url)};
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;

/** Takes a lock in the database and keeps it until released, to stop servers at a known point. */
export async function hold(bench: Bench, {db}: Site, lock: (trx: Knex.Transaction) => PromiseLike<unknown>) {
    const trx = await db.transaction();
    bench.defer(() => trx.isCompleted() || trx.rollback());
    await lock(trx);
    return {
        async waiting(): Promise<number> {
            const {rowCount} = await trx.raw(
                'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
            );
            return rowCount;
        },
        release: () => trx.rollback(),
    };
}
