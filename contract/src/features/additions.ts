import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, instant, line, pageOf, paging, wholeNumber} from '../fields';
import {boundingBox, latitude, longitude} from '../geometry';
import {
    cuisineChoice,
    PLACE_LIMITS,
    PLACE_STATUSES,
    placeCardSchema,
    placeDetailsSchema,
    placeSchema,
    priceLevel,
} from './places';

export const MIN_SUGGESTION_LENGTH = 3;
export const LAST_REVISION = 9999;

export const ADDITION_REJECTIONS = {
    unconfirmed: 'We couldn’t confirm this place or its details.',
    duplicate: 'Sevenish already has this place.',
    closed: 'It seems to have closed for good.',
    unrelated: 'It doesn’t seem to be a place to eat or drink.',
    outside: 'It’s outside the areas that Sevenish covers.',
    offensive: 'Its details may offend or upset people.',
} as const;
export type AdditionRejection = keyof typeof ADDITION_REJECTIONS;

const NO_CUISINE = 'Choose at least one cuisine.';

export const newPlaceSchema = placeDetailsSchema.pick(['name', 'lat', 'lng', 'amenities', 'hours']).shape({
    address: line('The address', PLACE_LIMITS.address).required('Enter the place’s address.'),
    cuisines: array(cuisineChoice())
        .min(1, NO_CUISINE)
        .max(PLACE_LIMITS.cuisines, 'Choose at most ${max} cuisines.')
        .required(NO_CUISINE),
    priceLevel: priceLevel().required('Choose a price level.'),
});
export type NewPlace = InferType<typeof newPlaceSchema>;

export const addressSuggestionSchema = object({
    /** The position of a street or an area only says where to start looking on the map. */
    kind: choice(['address', 'street', 'area']).required(),
    label: string().required(),
    locality: string().nullable().defined(),
    lat: latitude().required(),
    lng: longitude().required(),
});
export type AddressSuggestion = InferType<typeof addressSuggestionSchema>;

export const additionSchema = object({
    id: id().required(),
    name: string().required(),
    address: string().nullable().defined(),
    status: choice(PLACE_STATUSES).required(),
    rejectionReason: string().nullable().defined(),
    createdAt: instant().required(),
});
export type Addition = InferType<typeof additionSchema>;

export const additionsEndpoints = {
    addRestaurant: {
        method: 'POST',
        path: '/restaurants',
        summary: 'Adds a missing place, pending review. One clientId makes one place, which a higher revision replaces',
        access: 'signedIn',
        input: newPlaceSchema.shape({
            clientId: id(),
            /** How often the form has been corrected since it was first sent. */
            revision: wholeNumber('The revision', 0, LAST_REVISION),
        }),
        output: placeSchema.shape({possibleDuplicate: boolean().required()}),
        status: 201,
    },
    suggestAddresses: {
        method: 'GET',
        path: '/places/suggest',
        summary: 'Completes an address or an area’s name, those in the box first',
        access: 'signedIn',
        input: object({
            q: line('The address', PLACE_LIMITS.address).required('Type part of an address.'),
            bbox: boundingBox(),
        }),
        output: pageOf(addressSuggestionSchema),
    },
    listNamesakes: {
        method: 'GET',
        path: '/places/namesakes',
        summary: 'The live places that a new one of this name and position would duplicate',
        access: 'signedIn',
        input: placeDetailsSchema.pick(['name', 'lat', 'lng']),
        output: pageOf(placeCardSchema),
    },
    listMyAdditions: {
        method: 'GET',
        path: '/me/places',
        summary: 'The places that you added, newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(additionSchema),
    },
    getMyStats: {
        method: 'GET',
        path: '/me/stats',
        summary: 'Counts of what you have contributed',
        access: 'signedIn',
        output: object({
            placesRated: number().required(),
            photosShared: number().required(),
            placesSaved: number().required(),
            placesAdded: number().required(),
        }),
    },
} as const satisfies Record<string, Endpoint>;
