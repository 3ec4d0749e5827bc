import type {Feature} from '../../platform/feature';
import {sendPush} from './pushService';
import {pushTokenData} from './pushTokenService';
import {handlers} from './routes';

export {announceChange, notify} from './noticeService';
export {queuePushes} from './pushService';

export const notifications: Feature = {handlers, jobs: [sendPush], personalData: pushTokenData};
