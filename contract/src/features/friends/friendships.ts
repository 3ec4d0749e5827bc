import {object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, emailAddress, id, instant, pageOf, paging} from '../../fields';
import {personSchema} from '../../person';

export const friendSchema = personSchema.shape({
    /** The thread with them, which takes messages without being started first. */
    conversationId: id(),
});
export type Friend = InferType<typeof friendSchema>;

export const friendRequestSchema = object({
    id: id().required(),
    direction: choice(['incoming', 'outgoing']).required(),
    /** Null on a request sent to an address: who holds it stays unknown until they accept. */
    person: personSchema.nullable().defined(),
    /** The address that the requester typed, shown to nobody else. */
    email: string().nullable().defined(),
    createdAt: instant().required(),
});
export type FriendRequest = InferType<typeof friendRequestSchema>;

/** A request that crosses the other person's is accepted at once. */
export const sentRequestSchema = object({id: id().required(), state: choice(['pending', 'accepted']).required()});
export type SentRequest = InferType<typeof sentRequestSchema>;

/** Extracts the address from a pasted contact or link, and removes spaces that a keyboard adds after dots. */
function bareAddress(typed: string): string {
    return typed
        .replace(/^[^<>]*<([^<>]*)>$|^mailto:/, '$1')
        .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
        .replace(/\s?([@.])\s?/g, '$1');
}

export const friendAddressSchema = object({
    email: emailAddress()
        .transform(value => (typeof value === 'string' ? bareAddress(value) : value))
        .required('Enter your friend’s e-mail address.'),
});

const requestId = object({id: id().required()});

export const friendshipEndpoints = {
    listFriends: {
        method: 'GET',
        path: '/friends',
        summary: 'Lists friends, the newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(friendSchema),
    },
    removeFriend: {
        method: 'DELETE',
        path: '/friends/:userId',
        summary: 'Ends a friendship, and leaves its thread working',
        access: 'signedIn',
        input: object({userId: id().required()}),
    },
    listFriendRequests: {
        method: 'GET',
        path: '/friend-requests',
        summary: 'Lists pending requests in both directions, the newest first',
        access: 'signedIn',
        input: object(paging),
        output: pageOf(friendRequestSchema),
    },
    sendFriendRequest: {
        method: 'POST',
        path: '/friend-requests',
        summary: 'Asks the holder of an e-mail address to be friends',
        access: 'signedIn',
        input: friendAddressSchema,
        output: sentRequestSchema,
        status: 201,
    },
    acceptFriendRequest: {
        method: 'POST',
        path: '/friend-requests/:id/accept',
        summary: 'Accepts an incoming request',
        access: 'signedIn',
        input: requestId,
    },
    declineFriendRequest: {
        method: 'POST',
        path: '/friend-requests/:id/decline',
        summary: 'Declines an incoming request',
        access: 'signedIn',
        input: requestId,
    },
    cancelFriendRequest: {
        method: 'DELETE',
        path: '/friend-requests/:id',
        summary: 'Withdraws an outgoing request',
        access: 'signedIn',
        input: requestId,
    },
} as const satisfies Record<string, Endpoint>;
