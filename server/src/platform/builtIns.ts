import type {Feature} from './feature';
import {forgetFailedJobs, forgetRateLimits} from './jobs/housekeeping';
import {removeMedia} from './jobs/removeMedia';
import {sendMail} from './mail/sendMail';
import {checkHealth} from './monitoring/health';
import {forgetSockets} from './realtime/presence';
import {hub} from './realtime/socket/hub';
import {createSocketTicket} from './realtime/socket/tickets';

/** The platform's own routes and jobs. */
export const builtIns: Feature = {
    handlers: {checkHealth, createSocketTicket},
    start: hub,
    jobs: [forgetFailedJobs, forgetRateLimits, forgetSockets, removeMedia, sendMail],
};
