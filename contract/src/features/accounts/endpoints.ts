import {array, boolean, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {calendarDate, choice, id, line, wholeNumber} from '../../fields';
import {SIGN_IN_PROVIDERS} from './signIn';
import {displayNameField, onboardingSchema, userSchema} from './user';

const MAX_TOKEN_LENGTH = 4096;
const MAX_HOME_AREA_LENGTH = 200;

/** Shared with the app, because the phone's downloader reports an error's status but not its body. */
export const TOO_MANY_EXPORTS_MESSAGE = 'An export is under way, or you have made several this hour. Try again later.';

const token = () => string().max(MAX_TOKEN_LENGTH, '${path} is too long.').required('${path} is missing.');

const sessionTokensSchema = object({accessToken: string().required(), refreshToken: string().required()});
export type SessionTokens = InferType<typeof sessionTokensSchema>;

const serviceSchema = object({
    providers: array(choice(SIGN_IN_PROVIDERS).required()).required(),
    operator: object({name: string().required(), email: string().required()}).required(),
});
export type ServiceDetails = InferType<typeof serviceSchema>;

export const accountsEndpoints = {
    describeService: {
        method: 'GET',
        path: '/service',
        summary: 'The ways to sign in that this server offers, and who runs it',
        access: 'anyone',
        output: serviceSchema,
    },
    startSession: {
        method: 'POST',
        path: '/auth/session',
        summary: 'Trades an identity token for a session. Someone new also sends the onboarding fields.',
        access: 'anyone',
        input: onboardingSchema.partial().shape({
            displayName: displayNameField(),
            idToken: token(),
            /** The date where the person is, on which their age is counted. */
            today: calendarDate(),
            /** A random id, reused for every try with one token. It proves that a retry is from the same sender. */
            attemptId: id(),
            /** How often this token was sent before, so that a delayed try can't undo a later correction. */
            earlierTries: wholeNumber('The number of tries', 0, 9999),
        }),
        output: sessionTokensSchema.shape({user: userSchema.required()}),
    },
    refreshSession: {
        method: 'POST',
        path: '/auth/refresh',
        summary: 'Trades a refresh token, which works once, for new tokens',
        access: 'anyone',
        input: object({
            refreshToken: token(),
            /** A random id that is kept until a reply arrives. It marks a repeated request as a retry. */
            attemptId: id(),
        }),
        output: sessionTokensSchema,
    },
    endSession: {
        method: 'DELETE',
        path: '/auth/session',
        summary: 'Signs this phone out',
        access: 'signedIn',
    },
    getAccount: {
        method: 'GET',
        path: '/me',
        summary: 'The signed-in person’s account',
        access: 'signedIn',
        output: userSchema,
    },
    updateAccount: {
        method: 'PATCH',
        path: '/me',
        summary: 'Changes the fields that are sent. Withdrawing consent clears the home area.',
        access: 'signedIn',
        input: object({
            displayName: displayNameField(),
            homeAreaConsent: boolean(),
            homeAreaName: line('The home area', MAX_HOME_AREA_LENGTH).nullable(),
            notificationsOn: boolean(),
        }),
        output: userSchema,
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/me',
        summary: 'Signs out everywhere, hides the person’s content, and erases it within 30 days',
        access: 'signedIn',
    },
    checkDeletion: {
        method: 'POST',
        path: '/auth/deletion-check',
        summary: 'Says whether an access token, however old, belongs to an account that was deleted',
        access: 'anyone',
        input: object({accessToken: token()}),
        output: object({deleted: boolean().required()}),
    },
    exportAccount: {
        method: 'GET',
        path: '/me/export',
        summary: 'One zip file with everything held about the person, and their photos',
        access: 'signedIn',
        download: 'application/zip',
    },
} as const satisfies Record<string, Endpoint>;
