import type {Feature} from '../../feature';
import {listComingPosts} from './comingPosts';
import {listHappening} from './feed';
import {getHappeningOverview} from './overview';
import {personalData} from './personalData';
import {adReports, postReports} from './reportTargets';
import {getPostSchedule} from './schedule';

export const happening: Feature = {
    handlers: {listHappening, getHappeningOverview, listComingPosts, getPostSchedule},
    personalData,
    reportTargets: {post: postReports, ad: adReports},
};
