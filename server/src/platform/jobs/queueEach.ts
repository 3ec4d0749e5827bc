import type {Job} from './queue';

interface Timing {
    /** Counted from the first job with a key, so that replacing the job can't postpone it for ever. */
    delaySeconds?: number;
    /** Lets every other job in the lane go first. */
    yields?: boolean;
}

/** A statement that queues a job for each `key` and `payload` that `rows` selects, at the cost of one call. */
export function queueEach(
    {name, lane, maxAttempts}: Pick<Job, 'name' | 'lane' | 'maxAttempts'>,
    rows: string,
    {delaySeconds = 0, yields = false}: Timing = {},
): string {
    // A task, a payload, a queue, a time, a number of attempts, a key, a priority and flags.
    const spec = `('${name}', payload, null, now() + interval '${delaySeconds} seconds', ${maxAttempts ?? null}, key,
        ${Number(yields)}, array['${lane ?? 'database'}'])::graphile_worker.job_spec`;
    return `
        select count(*) from (select array_agg(${spec}) as specs from (${rows}) as due having count(*) > 0) as batch,
            graphile_worker.add_jobs(specs, job_key_preserve_run_at => ${delaySeconds > 0})`;
}
