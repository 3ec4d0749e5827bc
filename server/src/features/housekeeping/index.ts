import type {Feature} from '../../feature';
import {forgetRateLimits, removeMedia, sendMail} from './jobs';

export const housekeeping: Feature = {jobs: [forgetRateLimits, removeMedia, sendMail]};
