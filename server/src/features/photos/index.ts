import type {Feature} from '../../platform/feature';
import {fileRoutes} from './fileRoutes';
import {deleteHeaderPhotos} from './headerPhotoService';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {removeUnusedCopies} from './reportedCopies';
import {photoReports} from './reportTarget';
import {handlers} from './routes';

export {addHeaderPhoto, listHeaderPhotos, removeHeaderPhoto} from './headerPhotoService';
export {getLastShownProfilePhoto} from './profilePhotoService';
export {copyKey, keepPhoto} from './reportedCopies';
export {
    latestOwnReview,
    listPendingPhotos,
    listReviewedPhotos,
    readAnyPhoto,
    reviewPhotos,
    undoPhotoReview,
} from './reviewService';
export {sharedBy} from './sharingService';
export type {PhotoRow} from './tables';

export const photos: Feature = {
    handlers,
    pages: fileRoutes,
    hooks: {ownerRemoved: deleteHeaderPhotos},
    jobs: [removeUnusedCopies],
    personalData,
    placeData,
    reportTargets: {photo: photoReports},
};
