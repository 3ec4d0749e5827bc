import type {Feature} from '../../platform/feature';
import {sendHeldNotice} from './noticeService';
import {sendPush} from './pushService';
import {pushTokenData} from './pushTokenService';
import {forgetNotices, mailWhatWasMissed} from './recordQueries';
import {forgetNoticeRuns} from './repeatQueries';
import {handlers} from './routes';

export {announceChange, notify} from './noticeService';
export {queuePushes} from './pushService';
export {hasAppOpen, hasPushToken} from './reach';
export {eraseNoticesFrom, MAIL_NOTICES_JOB, markBannerShown, markSeen, settleMail} from './recordQueries';
export {withdrawNotices} from './repeatQueries';
export type {NoticeRow} from './tables';
export {isUntold, putBackUnmailed, takeUnmailed} from './waitingMailQueries';

export const notifications: Feature = {
    handlers,
    hooks: {socketsLost: mailWhatWasMissed},
    jobs: [sendPush, sendHeldNotice, forgetNoticeRuns, forgetNotices],
    personalData: pushTokenData,
};
