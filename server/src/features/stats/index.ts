import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export {countInterest} from './interestService';
export {countWaiting, MAX_COUNT} from './queueCountService';

/** Counts that span several features. */
export const stats: Feature = {handlers};
