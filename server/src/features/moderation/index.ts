import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {placeData} from './placeData';

export {readLog, type LogEntry} from './logService';
export {alreadyDecided, moderate, requireModerator, type ConsoleActor, type Logged} from './moderator';
export {addModerator, deleteModerator, listModerators} from './moderatorQueries';
export {
    closeGroup,
    recordRestored,
    restoreGroup,
    restoreTarget,
    type DecidedGroup,
    type ReportDecision,
    type WordingCheck,
} from './reportGroups/decisionQueries';
export {fileAutomaticReports, fileReport, openGroup, withdrawAutomaticReports} from './reportGroups/filingQueries';
export {flagDoubtfulName, holdForReview, withdrawHold} from './reportGroups/holdService';
export {nounFor, presentTargets, reportTarget, targetGone} from './reportGroups/targets';
export type {Decision, GroupKind, ReportGroupRow, Target} from './tables';
export {isOffensive, isOffensiveName} from './textFilter';

export const moderation: Feature = {personalData, placeData};
