import {object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, instant, pageOf, paging} from '../fields';
import {personSchema} from '../person';
import {placePhotoSchema, reviewState} from './places';

export const PHOTO_LIMITS = {side: 2048, megapixels: 50, headerPhotos: 10} as const;

export const PHOTO_REJECTIONS = {
    unrelated: 'It doesn’t show the place or its food.',
    quality: 'It’s too dark or blurred to be of help.',
    privacy: 'It shows people or details that may be private.',
    offensive: 'It may offend or upset people.',
    advert: 'It looks like an ad or someone else’s picture.',
    reported: 'A moderator took it down.',
} as const;
export type PhotoRejection = keyof typeof PHOTO_REJECTIONS;

/** Until a photo is approved, its addresses answer only to its uploader's access token. */
export const photoSchema = placePhotoSchema.shape({
    /** Null for a profile photo. */
    place: object({id: id().required(), name: string().required()}).nullable().defined(),
    /** Null for the place's own photos. */
    uploader: personSchema.nullable().defined(),
    source: choice(['owner', 'community']).required(),
    state: reviewState(),
    rejectionReason: string().nullable().defined(),
    createdAt: instant().required(),
});
export type Photo = InferType<typeof photoSchema>;

export const photosEndpoints = {
    uploadPhoto: {
        method: 'POST',
        path: '/photos',
        summary: 'Adds a photo of a place, pending review. Sending the same clientId again gives the first photo back',
        access: 'signedIn',
        input: object({restaurantId: id().required('Say which place the photo shows.'), clientId: id()}),
        upload: 'photo',
        output: photoSchema,
        status: 201,
    },
    uploadProfilePhoto: {
        method: 'POST',
        path: '/me/photo',
        summary: 'Sets your profile photo, pending review',
        access: 'signedIn',
        input: object({clientId: id()}),
        upload: 'photo',
        output: photoSchema,
        status: 201,
    },
    getProfilePhoto: {
        method: 'GET',
        path: '/me/photo',
        summary: 'Your newest profile photo, whatever its state',
        access: 'signedIn',
        output: object({photo: photoSchema.nullable().defined()}),
    },
    removeProfilePhoto: {
        method: 'DELETE',
        path: '/me/photo',
        summary: 'Removes your profile photo',
        access: 'signedIn',
    },
    discardUnusedProfilePhotos: {
        method: 'DELETE',
        path: '/me/photo/unused',
        summary: 'Removes a profile photo that is pending or was rejected, and keeps the one that others see',
        access: 'signedIn',
    },
    listPlacePhotos: {
        method: 'GET',
        path: '/restaurants/:id/photos',
        summary: 'A place’s photos. Your own that wait for review come on top of the first page',
        access: 'signedIn',
        input: object({id: id().required(), ...paging}),
        output: pageOf(photoSchema),
    },
    listMyPhotos: {
        method: 'GET',
        path: '/me/photos',
        summary: 'The photos of places that you have shared, newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(photoSchema),
    },
    removePhoto: {
        method: 'DELETE',
        path: '/photos/:id',
        summary: 'Deletes a photo that you shared',
        access: 'signedIn',
        input: object({id: id().required()}),
    },
} as const satisfies Record<string, Endpoint>;
