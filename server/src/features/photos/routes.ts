import {uploadedBytes} from '../../platform/http/bodies';
import type {Handlers} from '../../platform/http/endpoints';
import {listPlacePhotos} from './galleryService';
import {
    discardUnusedProfilePhotos,
    getProfilePhoto,
    removeProfilePhoto,
    uploadProfilePhoto,
} from './profilePhotoService';
import {listMyPhotos, removePhoto, uploadPhoto} from './sharingService';

export const handlers: Partial<Handlers> = {
    uploadPhoto: (context, actor, input, exchange) => uploadPhoto(context, actor, input, uploadedBytes(exchange)),
    uploadProfilePhoto: (context, actor, input, exchange) =>
        uploadProfilePhoto(context, actor, input, uploadedBytes(exchange)),
    getProfilePhoto,
    removeProfilePhoto,
    discardUnusedProfilePhotos,
    listPlacePhotos,
    listMyPhotos,
    removePhoto,
};
