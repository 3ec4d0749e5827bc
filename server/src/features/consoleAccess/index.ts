import type {Feature} from '../../platform/feature';
import {forgetExpiredDrafts} from './draftService';
import {forgetSentForms} from './sentFormService';
import {forgetExpiredSessions} from './sessionService';

export {pageOfLatestDraft, removeDraft, storeDraft} from './draftService';
export {carryOutOnce} from './sentFormService';
export {
    CONSOLE_SESSION_LENGTH,
    endConsoleSession,
    removeModerator,
    startConsoleSession,
    userOfConsoleSession,
    type ConsoleUser,
} from './sessionService';

/** Who is signed in to the console, what they had typed when a session ended, and which forms were sent. */
export const consoleAccess: Feature = {jobs: [forgetExpiredSessions, forgetExpiredDrafts, forgetSentForms]};
