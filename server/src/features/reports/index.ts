import type {Feature} from '../../platform/feature';
import {handlers} from './routes';

export type {Authored, ContentType} from './contentQueries';
export {findContent, setContentHidden} from './contentService';
export {decideReports, hideReportedPhoto} from './decisionService';
export {
    listDecidedReports,
    listOpenReports,
    readReportedPhoto,
    type FiledReport,
    type ReportGroup,
} from './queueService';
export {reportAsGuest, sendReport} from './reportService';

export const reports: Feature = {handlers};
