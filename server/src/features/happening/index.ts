import type {Feature} from '../../feature';
import {listComingPosts} from './comingPosts';
import {listHappening} from './feed';
import {getHappeningOverview} from './overview';
import {personalData} from './personalData';
import {adReports, postReports} from './reportTargets';

export const happening: Feature = {
    handlers: {listHappening, getHappeningOverview, listComingPosts},
    personalData,
    reportTargets: {post: postReports, ad: adReports},
};
