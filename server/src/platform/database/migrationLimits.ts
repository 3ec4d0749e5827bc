import {noop, retry} from 'es-toolkit';
import type {Knex} from 'knex';
import {isAnyoneListening} from '../realtime/events';
import type {RawResult} from './types';

// Short, because requests queue behind a waiting migration, but over the second that autovacuum takes to yield.
const LOCK_WAIT_MS = 2_000;
// The pause lets those requests through.
const RETRIES = {retries: 2, delay: 2_000};
// Well under PostgreSQL's one-second deadlock timeout, which could otherwise abort a request.
const BRIEF_WAIT_MS = 100;
const BRIEF_RETRIES = {retries: 9, delay: BRIEF_WAIT_MS};
// Under a search's five-second timeout.
const BESIDE_SERVERS_MS = 4_000;
const LOCK_TIMEOUT_OR_DEADLOCK = ['55P03', '40P01'];

// Views come first, as they do in a query.
const OWN_TABLES = `
    select string_agg(oid::regclass::text, ', ' order by relkind desc, oid) as names from pg_class
    where relnamespace = (select relnamespace from pg_class where oid = 'knex_migrations'::regclass)
        and relkind in ('r', 'v') and pg_has_role(relowner, 'usage')
        and oid not in (select objid from pg_depend where deptype = 'e')`;

/** A supervisor must not restart the process after this, because each try blocks the site. */
export class MigrationGaveUp extends Error {
    constructor(reason: string, advice: string) {
        super(`The database’s upgrade gave up and changed nothing, because ${reason}. ${advice}`);
    }
}

const tableInUse = () =>
    new MigrationGaveUp(
        'a table that it needs stayed in use',
        'Let any backup, import or open transaction finish (pg_stat_activity lists them), then start again.',
    );

const tooLong = () =>
    new MigrationGaveUp(
        'it would hold the running servers up for too long',
        'Stop them all and start again: alone, it takes as long as it needs.',
    );

const lostLock = (error: unknown) => LOCK_TIMEOUT_OR_DEADLOCK.includes(String((error as {code?: string}).code));

export async function retryForLocks(attempt: () => Promise<void>): Promise<void> {
    await retry(attempt, {...RETRIES, shouldRetry: lostLock}).catch(error => {
        throw lostLock(error) ? tableInUse() : error;
    });
}

/** Locks everything first. Taking locks as each migration needs them could deadlock with requests. */
async function lockEveryTable(batch: Knex, waitMs: number): Promise<void> {
    const {rows} = await batch.raw<RawResult<{names: string}>>(OWN_TABLES);
    // A savepoint releases the locks already taken if a later one fails.
    await batch.transaction(attempt => attempt.raw(`set local lock_timeout = ${waitMs}; lock table ${rows[0]!.names}`));
}

/** Migrations hold their locks until they commit, so they get a time limit while servers are running. */
export async function withinLimits(
    db: Knex,
    run: (limits: Knex.MigratorConfigWithLifecycleHooks) => Promise<void>,
): Promise<void> {
    let deadline: NodeJS.Timeout | undefined;
    let overdue = false;

    /** Knex calls this only if there is something to run. */
    async function beforeAll(batch: Knex): Promise<void> {
        if (await isAnyoneListening(batch)) {
            // These timeouts apply if this process dies. Only PostgreSQL 17 and later can limit a transaction.
            await batch.raw(`set local statement_timeout = ${2 * BESIDE_SERVERS_MS}`);
            await batch.raw(`set local idle_in_transaction_session_timeout = ${2 * BESIDE_SERVERS_MS}`);
            const {rows} = await batch.raw<RawResult<{pid: number}>>('select pg_backend_pid() as pid');
            await retry(() => lockEveryTable(batch, BRIEF_WAIT_MS), BRIEF_RETRIES).catch(noop);
            deadline = setTimeout(() => {
                overdue = true;
                db.raw('select pg_terminate_backend(?)', [rows[0]!.pid]).catch(noop);
            }, BESIDE_SERVERS_MS);
            // This waits only if every brief try failed.
            await lockEveryTable(batch, LOCK_WAIT_MS);
        }
        await batch.raw(`set local lock_timeout = ${LOCK_WAIT_MS}`);
    }

    /** Cancels the deadline, because ending the connection during the commit would leave the outcome unknown. */
    async function afterAll(): Promise<void> {
        clearTimeout(deadline);
        if (overdue) {
            throw tooLong();
        }
    }

    await run({beforeAll, afterAll}).catch(error => {
        clearTimeout(deadline);
        throw overdue ? tooLong() : error;
    });
}
