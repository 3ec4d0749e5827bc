import {keyBy, noop} from 'es-toolkit';
import {Logger, parseCronItems, run, type TaskList} from 'graphile-worker';
import type {Knex} from 'knex';
import pg from 'pg';
import type {Context} from '../context';
import {clientConfig} from '../database/connect';
import {divideWorkers, type Lane} from './lanes';
import {tendLocks} from './locks';

// One connection listens, one takes jobs and one records results. A job's own queries use the server's pool.
const CONNECTIONS = 3;

/** Work that outlives the process. A job can run twice, so `run` must be safe to repeat; throwing retries it. */
export interface Job<Payload = void> {
    name: string;
    /** The outside service that the job calls, if any. If that service hangs, jobs in other lanes still run. */
    lane?: Lane;
    /** Makes it recur, in crontab's notation. */
    schedule?: string;
    maxAttempts?: number;
    run(context: Context, payload: Payload): Promise<unknown>;
}

const laneOf = ({lane = 'database'}: Job<never>) => lane;

/** The key for a job that schedules its own retry after a failure. The metrics count it as behind. */
export const retryKey = (key: string): string => `retry ${key}`;

/** Inside a transaction, the job exists only if that commits. A job with the same `key` is replaced. */
export async function addJob<Payload>(
    db: Knex,
    job: Job<Payload>,
    payload: Payload,
    {delayMs = 0, key}: {delayMs?: number; key?: string} = {},
): Promise<void> {
    await db.raw(
        `select graphile_worker.add_job(?, ?::json,
            run_at => now() + ? * interval '1 millisecond', job_key => ?, max_attempts => ?, flags => array[?])`,
        [job.name, JSON.stringify(payload ?? {}), delayMs, key ?? null, job.maxAttempts ?? null, laneOf(job)],
    );
}

/** Like `addJob`, with a time on the server's clock. It is sent as a delay, as the queue uses the database's clock. */
export function enqueue<Payload>(
    {clock}: Pick<Context, 'clock'>,
    db: Knex,
    job: Job<Payload>,
    payload: Payload,
    {runAt, key}: {runAt?: Date; key?: string} = {},
): Promise<void> {
    return addJob(db, job, payload, {delayMs: runAt && runAt.getTime() - clock.now().getTime(), key});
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
    const jobsByName = keyBy(jobs, job => job.name);
    const lanes = divideWorkers(name => laneOf(jobsByName[name]!));
    const runner = await run({
        ...lanes.options,
        pgPool: pool,
        noHandleSignals: true,
        logger: new Logger(() => () => undefined),
        taskList,
        parsedCronItems: parseCronItems(
            jobs.flatMap(({name, schedule}) => (schedule ? {task: name, match: schedule} : [])),
        ),
    });
    const stopTending = tendLocks(pool, context.log, lanes.runningJobIds);
    context.onClose(async () => {
        await runner.stop().finally(stopTending);
        // The last jobs' results may still be waiting for a connection, and `end` would drop them.
        await pool.query('select').catch(noop);
        await pool.end();
    });
}
