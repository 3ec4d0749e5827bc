import type {Feature} from '../../platform/feature';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {removeRepliesOf} from './replyService';
import {ratingReports, replyReports} from './reportTarget';
import {handlers} from './routes';

export {getOwnRating, listOwnRatings, removeReply, replyToRating} from './replyService';
export {selectSignedRatings, toRating, type SignedRow} from './signedRatingQueries';
export type {RatingRow} from './tables';

export const ratings: Feature = {
    handlers,
    personalData,
    placeData,
    hooks: {ownerRemoved: removeRepliesOf},
    reportTargets: {rating: ratingReports, reply: replyReports},
};
