import {noop} from 'es-toolkit';
import {Logger, parseCronItems, run, type TaskList} from 'graphile-worker';
import type {Knex} from 'knex';
import pg from 'pg';
import type {Context} from '../context';
import {clientConfig} from '../database/connect';

const CONCURRENT_JOBS = 4;
// The queue listens on one more.
const CONNECTIONS = CONCURRENT_JOBS + 1;
const POLL_INTERVAL_MS = 1_000;
const ABANDONED_AFTER = '1 minute';
const ABANDONED_CHECK_MS = 10_000;

/** Work that outlives the process. A job can run twice, so `run` must be safe to repeat; throwing retries it. */
export interface Job<Payload = void> {
    name: string;
    /** Makes it recur, in crontab's notation. */
    schedule?: string;
    maxAttempts?: number;
    run(context: Context, payload: Payload): Promise<unknown>;
}

/** Inside a transaction, the job exists only if that commits. A job with the same `key` is replaced. */
export async function enqueue<Payload>(
    {clock}: Pick<Context, 'clock'>,
    db: Knex,
    job: Job<Payload>,
    payload: Payload,
    {runAt, key}: {runAt?: Date; key?: string} = {},
): Promise<void> {
    // A delay, because the queue keeps the database's time and not the server's.
    const delayMs = runAt ? runAt.getTime() - clock.now().getTime() : 0;
    await db.raw(
        `select graphile_worker.add_job(?, ?::json,
            run_at => now() + ? * interval '1 millisecond', job_key => ?, max_attempts => ?)`,
        [job.name, JSON.stringify(payload ?? {}), delayMs, key ?? null, job.maxAttempts ?? null],
    );
}

/** The queue itself would leave the jobs of a killed process locked for four hours. */
function releaseAbandonedJobs(pool: pg.Pool): Promise<unknown> {
    return pool.query(
        `select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
         where locked_by is not null group by locked_by having max(locked_at) < now() - $1::interval`,
        [ABANDONED_AFTER],
    );
}

export async function startJobs(context: Context): Promise<void> {
    const jobs = context.features.flatMap(feature => feature.jobs ?? []);
    const taskList: TaskList = {};
    for (const job of jobs) {
        taskList[job.name] = async payload => {
            try {
                await job.run(context, payload as never);
            } catch (err) {
                context.log.error({err, job: job.name}, 'A job failed');
                // The queue stores what is thrown, and the original may quote personal data.
                throw new Error('See the server’s log');
            }
        };
    }
    const pool = new pg.Pool({...clientConfig(context.settings.DATABASE_URL, {serving: true}), max: CONNECTIONS});
    // A lost connection fails its query too, and the queue then takes a new one.
    pool.on('error', noop).on('connect', client => client.on('error', noop));
    const runner = await run({
        pgPool: pool,
        concurrency: CONCURRENT_JOBS,
        pollInterval: POLL_INTERVAL_MS,
        noHandleSignals: true,
        logger: new Logger(() => () => undefined),
        taskList,
        parsedCronItems: parseCronItems(
            jobs.flatMap(({name, schedule}) => (schedule ? {task: name, match: schedule} : [])),
        ),
    });
    const check = setInterval(
        () => releaseAbandonedJobs(pool).catch(err => context.log.warn({err}, 'Could not look for abandoned jobs')),
        ABANDONED_CHECK_MS,
    );
    context.onClose(async () => {
        clearInterval(check);
        await runner.stop();
        // The record of the last jobs may still be in line for a connection, and an ending pool drops the line.
        await pool.query('select').catch(noop);
        await pool.end();
    });
}
