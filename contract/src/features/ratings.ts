import {array, boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, instant, line, pageOf, paging, text, wholeNumber} from '../fields';
import {personSchema} from '../person';
import {priceLevel} from './places';

export const MAX_STARS = 5;
export const MAX_RATING_LENGTH = 140;
export const MAX_REPLY_LENGTH = 500;
/** With this many diners' answers, a place with no price takes their median. */
export const PRICE_ANSWERS_NEEDED = 3;
/** The app's page size. It is small because the first page loads with every place. */
export const RATINGS_PER_PAGE = 10;

export const ratingFormSchema = object({
    stars: wholeNumber('Stars', 1, MAX_STARS).required('Choose from one to five stars.'),
    text: line('Your line', MAX_RATING_LENGTH).nullable(),
    /** What the meal cost. If left out, the earlier answer is kept. */
    priceLevel: priceLevel().nullable(),
});

export const replyFormSchema = object({text: text('Your reply', MAX_REPLY_LENGTH).required('Write a reply first.')});

/** Only its author ever gets a text that is held or hidden. */
const state = choice(['shown', 'held', 'hidden']).required();

const replySchema = object({id: id().required(), text: string().required(), state, updatedAt: instant().required()});
export type RatingReply = InferType<typeof replySchema>;

export const ratingSchema = object({
    id: id().required(),
    author: personSchema.required(),
    stars: number().required(),
    text: string().defined(),
    state,
    /** The owner's reply. */
    reply: replySchema.optional().default(undefined),
    /** Only on your own rating. */
    priceLevel: priceLevel(),
    createdAt: instant().required(),
    updatedAt: instant().required(),
});
export type Rating = InferType<typeof ratingSchema>;

const myRatingSchema = ratingSchema.shape({
    place: object({id: id().required(), name: string().required(), listed: boolean().required()}).required(),
});
export type MyRating = InferType<typeof myRatingSchema>;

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
    listMyRatings: {
        method: 'GET',
        path: '/me/ratings',
        summary: 'Your ratings, newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(myRatingSchema),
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
