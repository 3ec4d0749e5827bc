import type {Feature} from './feature';
import {forgetFailedJobs, forgetRateLimits, removeMedia, sendMail} from './jobs/housekeeping';

export const housekeeping: Feature = {jobs: [forgetFailedJobs, forgetRateLimits, removeMedia, sendMail]};
