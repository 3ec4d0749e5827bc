import type {Mail} from '../../adapters/mailer';
import type {Job} from './queue';

/** Mail that follows a commit, and is retried while the SMTP server is down. */
export const sendMail: Job<Mail> = {
    name: 'send_mail',
    maxAttempts: 12,
    run: ({mailer}, mail) => mailer.send(mail),
};

/** Files go after the commit that deletes their rows, so no row ever lacks its file. */
export const removeMedia: Job<{keys: string[]}> = {
    name: 'remove_media',
    async run({media}, {keys}) {
        for (const key of keys) {
            await media.remove(key);
        }
    },
};

export const forgetRateLimits: Job = {
    name: 'forget_rate_limits',
    schedule: '*/15 * * * *',
    run: ({db}) => db('rateLimits').where('expire', '<', Date.now()).delete(),
};

/** The queue keeps a job that used up its attempts, and with it the names and addresses in its payload. */
export const forgetFailedJobs: Job = {
    name: 'forget_failed_jobs',
    schedule: '7 * * * *',
    run: ({db}) =>
        db.raw(`select graphile_worker.complete_jobs(
            array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`),
};
