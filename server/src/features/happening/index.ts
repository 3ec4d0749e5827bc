import type {Feature} from '../../platform/feature';
import {refreshPhotoEntries} from './feed/entryQueries';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {forgetFollowedDates} from './posts/followingService';
import {deletePosts} from './posts/postingService';
import {forgetCancelledPosts} from './posts/scheduleService';
import {adReports, postReports} from './reportTargets';
import {handlers} from './routes';

export {TIER_VALUES} from './feed/shownQueries';
export {specialDuring} from './feed/specialQueries';
export {getOwnPost, listOwnPosts, type OwnPost} from './posts/ownPostService';
export {cancelPost, createPost, editPost, setDateSkipped} from './posts/postingService';
export {isStillToCome} from './posts/postQueries';
export {
    describeRun,
    getSponsoredCard,
    listSponsoredCards,
    removeSponsoredCard,
    saveSponsoredCard,
    type SponsoredCard,
} from './sponsored/sponsoredCardService';
export type {PostRow} from './tables';

export const happening: Feature = {
    handlers,
    jobs: [forgetCancelledPosts, forgetFollowedDates],
    hooks: {
        ownerRemoved: (_context, trx, restaurantId) => deletePosts(trx, {restaurantId}),
        placePhotosChanged: refreshPhotoEntries,
    },
    personalData,
    placeData,
    reportTargets: {post: postReports, ad: adReports},
};
