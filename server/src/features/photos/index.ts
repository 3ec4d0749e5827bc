import type {Feature} from '../../feature';
import {uploadedBytes} from '../../http/bodies';
import {photoFiles} from './files';
import {listPlacePhotos} from './gallery';
import {personalData} from './personalData';
import {getProfilePhoto, removeProfilePhoto, uploadProfilePhoto} from './profilePhotos';
import {removeUnusedCopies} from './reportedCopies';
import {photoReports} from './review';
import {listMyPhotos, removePhoto, uploadPhoto} from './sharing';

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
    pages: photoFiles,
    jobs: [removeUnusedCopies],
    personalData,
    reportTargets: {photo: photoReports},
};
