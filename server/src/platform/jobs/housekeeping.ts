import type {Job} from './queue';

export const forgetRateLimits: Job = {
    name: 'forget_rate_limits',
    schedule: '*/15 * * * *',
    run: ({db}) => db('rateLimits').where('expire', '<', Date.now()).delete(),
};

/** The queue would keep failed jobs for ever, along with the names and addresses in their payloads. */
export const forgetFailedJobs: Job = {
    name: 'forget_failed_jobs',
    schedule: '7 * * * *',
    run: ({db}) =>
        db.raw(`select graphile_worker.complete_jobs(
            array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`),
};
