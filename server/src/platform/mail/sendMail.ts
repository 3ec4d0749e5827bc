import type {Mail} from '../../adapters/mailer';
import type {Job} from '../jobs/queue';
import {mailNow} from './mailNow';

/** Mail that follows a commit, and is retried while the SMTP server is down. */
export const sendMail: Job<Mail> = {
    name: 'send_mail',
    lane: 'mail',
    maxAttempts: 12,
    run: mailNow,
};
