import type {Feature} from '../../platform/feature';
import {forgetExpiredDrafts} from './draftService';
import {forgetExpiredSessions} from './sessionService';

export {pageOfLatestDraft, removeDraft, storeDraft} from './draftService';
export {
    CONSOLE_SESSION_LENGTH,
    endConsoleSession,
    removeModerator,
    startConsoleSession,
    userOfConsoleSession,
    type ConsoleUser,
} from './sessionService';

/** Who is signed in to the console, and what they had typed when a session ended. */
export const consoleAccess: Feature = {jobs: [forgetExpiredSessions, forgetExpiredDrafts]};
