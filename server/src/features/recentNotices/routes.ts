import type {Handlers} from '../../platform/http/endpoints';
import {listNotices, markNoticesSeen} from './noticeService';

export const handlers: Partial<Handlers> = {listNotices, markNoticesSeen};
