import type {Handlers} from '../../platform/http/endpoints';
import {listHappening} from './feed/feedService';
import {getHappeningOverview} from './feed/overviewService';
import {listComingPosts} from './posts/comingPostService';
import {followPost} from './posts/followingService';
import {getPostSchedule} from './posts/scheduleService';

export const handlers: Partial<Handlers> = {
    listHappening,
    getHappeningOverview,
    listComingPosts,
    getPostSchedule,
    followPost,
};
