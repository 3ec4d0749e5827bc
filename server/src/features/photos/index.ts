import type {Feature} from '../../platform/feature';
import {uploadedBytes} from '../../platform/http/bodies';
import {fileRoutes} from './fileRoutes';
import {listPlacePhotos} from './galleryService';
import {personalData} from './personalData';
import {getProfilePhoto, removeProfilePhoto, uploadProfilePhoto} from './profilePhotoService';
import {removeUnusedCopies} from './reportedCopies';
import {photoReports} from './reviewService';
import {listMyPhotos, removePhoto, uploadPhoto} from './sharingService';

export const photos: Feature = {
    handlers: {
        uploadPhoto: (context, actor, input, exchange) => uploadPhoto(context, actor, input, uploadedBytes(exchange)),
        uploadProfilePhoto: (context, actor, input, exchange) =>
            uploadProfilePhoto(context, actor, input, uploadedBytes(exchange)),
        getProfilePhoto,
        removeProfilePhoto,
        listPlacePhotos,
        listMyPhotos,
        removePhoto,
    },
    pages: fileRoutes,
    jobs: [removeUnusedCopies],
    personalData,
    reportTargets: {photo: photoReports},
};
