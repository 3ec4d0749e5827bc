import {object} from 'yup';
import type {Endpoint} from '../endpoint';
import {id, pageOf, paging} from '../fields';
import {placeCardSchema} from './places';

export const savesEndpoints = {
    savePlace: {
        method: 'PUT',
        path: '/me/saved/:restaurantId',
        summary: 'Adds a place to Saved places',
        access: 'signedIn',
        input: object({restaurantId: id().required()}),
    },
    unsavePlace: {
        method: 'DELETE',
        path: '/me/saved/:restaurantId',
        summary: 'Takes a place off Saved places',
        access: 'signedIn',
        input: object({restaurantId: id().required()}),
    },
    listSavedPlaces: {
        method: 'GET',
        path: '/me/saved',
        summary: 'Saved places, last saved first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(placeCardSchema),
    },
} as const satisfies Record<string, Endpoint>;
