import {array, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {id} from '../fields';
import {placeCardSchema} from './places';
import {planSummarySchema} from './plans';
import {ratingSchema} from './ratings';

const pastMealSchema = planSummarySchema.pick(['startsAt', 'utcOffset']).shape({
    planId: id().required(),
    /** Null unless the plan was a crew's, and the viewer is still in that crew. */
    crewName: string().nullable().defined(),
    /** The first names of the other members who went. */
    companions: array(string().required()).required(),
});
export type PastMeal = InferType<typeof pastMealSchema>;

const ratingPromptSchema = pastMealSchema.shape({place: placeCardSchema.required()});
export type RatingPrompt = InferType<typeof ratingPromptSchema>;

const friendStarsSchema = object({
    restaurantId: id().required(),
    firstName: string().required(),
    stars: number().required(),
});

export const memoriesEndpoints = {
    getPlaceMemories: {
        method: 'GET',
        path: '/restaurants/:id/memories',
        summary: 'Your friends’ ratings of a place, and your last meals there, each latest first',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: object({ratings: array(ratingSchema).required(), meals: array(pastMealSchema).required()}),
    },
    getFriendStars: {
        method: 'GET',
        path: '/me/friend-stars',
        summary: 'One friend’s stars for each place that your friends have rated lately',
        access: 'signedIn',
        output: object({places: array(friendStarsSchema).required()}),
    },
    getRatingPrompt: {
        method: 'GET',
        path: '/me/rating-prompt',
        summary: 'The recent meal that you have yet to be asked about, if any',
        access: 'signedIn',
        output: object({prompt: ratingPromptSchema.nullable().defined()}),
    },
    dismissRatingPrompt: {
        method: 'DELETE',
        path: '/plans/:id/rating-prompt',
        summary: 'Stops every phone of yours from asking about this meal, or an earlier one',
        access: 'signedIn',
        input: object({id: id().required()}),
    },
} as const satisfies Record<string, Endpoint>;
