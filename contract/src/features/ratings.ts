import {array, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, instant, line, pageOf, paging, wholeNumber} from '../fields';
import {personSchema} from '../person';

export const MAX_STARS = 5;
export const MAX_RATING_LENGTH = 140;
/** What the app asks for. The first page loads with every place, so it is short. */
export const RATINGS_PER_PAGE = 10;

export const ratingFormSchema = object({
    stars: wholeNumber('Stars', 1, MAX_STARS).required('Choose from one to five stars.'),
    text: line('Your line', MAX_RATING_LENGTH).nullable(),
});

export const ratingSchema = object({
    id: id().required(),
    author: personSchema.required(),
    stars: number().required(),
    text: string().defined(),
    /** Only its author ever gets a rating that is held or hidden. */
    state: choice(['shown', 'held', 'hidden']).required(),
    createdAt: instant().required(),
    updatedAt: instant().required(),
});
export type Rating = InferType<typeof ratingSchema>;

export const ratingSummarySchema = object({
    ratingAvg: number().required(),
    ratingCount: number().required(),
    /** How many gave one star, two stars and so on. */
    starCounts: array(number().required()).length(MAX_STARS).required(),
    mine: ratingSchema.nullable().defined(),
});
export type RatingSummary = InferType<typeof ratingSummarySchema>;

const place = {id: id().required()};

export const ratingsEndpoints = {
    rateRestaurant: {
        method: 'PUT',
        path: '/restaurants/:id/rating',
        summary: 'Rates a place, or replaces your rating. With `replaces`, a different stored rating gives 409',
        access: 'signedIn',
        input: ratingFormSchema.shape({
            ...place,
            /** The rating that the form started from, or null for none. */
            replaces: ratingSchema.pick(['stars', 'text']).nullable().default(undefined).optional(),
        }),
        output: ratingSummarySchema,
    },
    removeRating: {
        method: 'DELETE',
        path: '/restaurants/:id/rating',
        summary: 'Removes your rating of a place',
        access: 'signedIn',
        input: object(place),
    },
    getRatingSummary: {
        method: 'GET',
        path: '/restaurants/:id/rating',
        summary: 'A place’s average, its count for each star, and your own rating',
        access: 'signedIn',
        input: object(place),
        output: ratingSummarySchema,
    },
    listRatings: {
        method: 'GET',
        path: '/restaurants/:id/ratings',
        summary: 'A place’s ratings, newest first',
        access: 'signedIn',
        input: object({...place, ...paging}),
        output: pageOf(ratingSchema),
    },
} as const satisfies Record<string, Endpoint>;
