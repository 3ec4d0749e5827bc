import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {handlers} from './routes';

export {NOTICE_IS_SHOWN, noticesShownTo} from './noticeQueries';

/** Reads what notifications records. It is a feature of its own because it must know of blocks, which that one can't. */
export const recentNotices: Feature = {handlers, personalData};
