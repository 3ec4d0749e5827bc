import {object, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, emailAddress, id, line} from '../fields';
import {reviewState} from './places';

const CLAIM_LIMITS = {name: 80, role: 60} as const;

export const claimFormSchema = object({
    name: line('Your name', CLAIM_LIMITS.name).required('Enter your name.'),
    role: line('Your role', CLAIM_LIMITS.role).required('Say what you do there, such as owner or manager.'),
    businessEmail: emailAddress().required('Enter the business’s e-mail address.'),
});

const claimStandingSchema = choice([
    'unclaimed',
    'yourClaimPending',
    'otherClaimPending',
    'yours',
    'claimed',
]).required();
export type ClaimStanding = InferType<typeof claimStandingSchema>;

export const claimsEndpoints = {
    claimRestaurant: {
        method: 'POST',
        path: '/restaurants/:id/claim',
        summary: 'Asks to be recognised as a place’s owner. A place has one pending claim at most',
        access: 'signedIn',
        input: claimFormSchema.shape({id: id().required()}),
        output: object({id: id().required(), state: reviewState()}),
        status: 201,
    },
    getClaimStanding: {
        method: 'GET',
        path: '/restaurants/:id/claim',
        summary: 'Whether a place can be claimed, and whether its claim is yours',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: object({standing: claimStandingSchema}),
    },
} as const satisfies Record<string, Endpoint>;
