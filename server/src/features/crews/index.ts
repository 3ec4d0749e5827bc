import type {Feature} from '../../platform/feature';
import {leaveCrewsOfBlocked, replaceSuspendedLeader} from './leavingService';
import {crewsData} from './personalData';
import {crewReports} from './reportTarget';
import {handlers} from './routes';

export {crewNamedFor} from './crewQueries';
export {requireCrew} from './rules';

export const crews: Feature = {
    handlers,
    hooks: {personBlocked: leaveCrewsOfBlocked, personSuspended: replaceSuspendedLeader},
    personalData: crewsData,
    reportTargets: {crew: crewReports},
};
