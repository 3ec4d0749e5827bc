import type {Feature} from '../../feature';
import {personalData} from './personalData';
import {adReports, postReports} from './reportTargets';

export const happening: Feature = {
    personalData,
    reportTargets: {post: postReports, ad: adReports},
};
