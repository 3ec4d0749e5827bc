import type {Feature} from '../../platform/feature';
import {listComingPosts} from './posts/comingPostService';
import {listHappening} from './feed/feedService';
import {getHappeningOverview} from './feed/overviewService';
import {personalData} from './personalData';
import {adReports, postReports} from './reportTargets';
import {getPostSchedule} from './posts/scheduleService';

export const happening: Feature = {
    handlers: {listHappening, getHappeningOverview, listComingPosts, getPostSchedule},
    personalData,
    reportTargets: {post: postReports, ad: adReports},
};
