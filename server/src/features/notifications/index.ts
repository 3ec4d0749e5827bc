import type {Feature} from '../../platform/feature';
import {sendHeldNotice} from './noticeService';
import {sendPush} from './pushService';
import {pushTokenData} from './pushTokenService';
import {forgetNoticeRuns} from './repeatQueries';
import {handlers} from './routes';

export {announceChange, notify} from './noticeService';
export {queuePushes} from './pushService';
export {withdrawNotices} from './repeatQueries';

export const notifications: Feature = {
    handlers,
    jobs: [sendPush, sendHeldNotice, forgetNoticeRuns],
    personalData: pushTokenData,
};
