import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {handlers} from './routes';

export {NOTICE_IS_SHOWN, noticesShownTo} from './noticeQueries';

/** Reads what `notifications` records. It is separate because it needs blocks, which that feature can't import. */
export const recentNotices: Feature = {handlers, personalData};
