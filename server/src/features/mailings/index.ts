import type {Feature} from '../../platform/feature';
import {mailDigest, queueDigests} from './digestService';
import {mailNotices} from './noticeMailService';
import {personalData} from './personalData';
import {handlers} from './routes';
import {forgetSentMails} from './sendingQueries';

export {isSubscribed, unsubscribe} from './settingsService';

export const mailings: Feature = {
    handlers,
    jobs: [mailNotices, queueDigests, mailDigest, forgetSentMails],
    personalData,
};
