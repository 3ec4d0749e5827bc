import {boolean, number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice, id, instant, pageOf, paging} from '../../fields';
import {partySchema} from '../friends';
import {tierAllows, type PlaceStatus, type Tier} from '../places';
import {groupEndpoints} from './groups';
import {messageSchema, messageSeq, senderRole} from './messages';

export const PLACE_TAKES_NO_MESSAGES = 'This place no longer takes messages.';

export interface PlaceStanding {
    tier: Tier;
    placeStatus: PlaceStatus;
    /** False when the place has no owner. */
    ownerIsActive: boolean;
}

/** A place takes messages only while someone can read them. */
export function takesMessages({tier, placeStatus, ownerIsActive}: PlaceStanding): boolean {
    return placeStatus === 'live' && tierAllows(tier, 'messages') && ownerIsActive;
}

export const conversationSchema = object({
    id: id().required(),
    kind: choice(['friend', 'venue', 'group']).required(),
    /** For a group, the id is the thread's id and the name is the group's title. */
    party: partySchema.shape({kind: choice(['person', 'venue', 'group']).required()}).required(),
    /** `blocked`: the caller blocked the other party. `closed`: the place takes no messages, or `partyLeft`. */
    state: choice(['open', 'blocked', 'closed']).required(),
    /** The thread is closed for good: the person deleted their account, or the place lost its owner. */
    partyLeft: boolean(),
    /** The sender's role and name are given in a group. */
    lastMessage: messageSchema
        .pick(['seq', 'senderId', 'senderName', 'body', 'removed'])
        .shape({senderRole})
        .nullable()
        .defined(),
    lastMessageAt: instant().nullable().defined(),
    unreadCount: number().integer().required(),
    /** How far the other party has read. Always 0 in a group. */
    partyReadSeq: number().integer().required(),
    muted: boolean(),
    /** A link to the plan or crew that a group belongs to. */
    link: string(),
    /** Rises whenever someone's messages are erased from a group, so that a client knows to drop its copies. */
    erasures: number().integer(),
});
export type Conversation = InferType<typeof conversationSchema>;

export const chatEndpoints = {
    listConversations: {
        method: 'GET',
        path: '/conversations',
        summary: 'Lists open threads that hold a message, the latest first; groups too if asked for',
        access: 'signedIn',
        input: object({groups: boolean(), ...paging}),
        output: pageOf(conversationSchema),
    },
    startConversation: {
        method: 'POST',
        path: '/conversations',
        summary: 'Gives the thread with a friend or a Premium venue, the same one each time',
        access: 'signedIn',
        input: object({userId: id(), restaurantId: id()}).test(
            'oneParty',
            'Give either a userId or a restaurantId.',
            ({userId, restaurantId}) => Boolean(userId) !== Boolean(restaurantId),
        ),
        output: conversationSchema,
    },
    getConversation: {
        method: 'GET',
        path: '/conversations/:id',
        summary: 'Gives one of the caller’s threads',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: conversationSchema,
    },
    listMessages: {
        method: 'GET',
        path: '/conversations/:id/messages',
        summary: 'Lists a thread’s messages, the newest first',
        access: 'signedIn',
        input: object({id: id().required(), beforeSeq: messageSeq, ...paging}),
        output: pageOf(messageSchema),
    },
    markConversationRead: {
        method: 'PUT',
        path: '/conversations/:id/read',
        summary: 'Marks a thread’s messages as read, up to and including `seq`',
        access: 'signedIn',
        input: object({id: id().required(), seq: messageSeq.required()}),
    },
    muteConversation: {
        method: 'PUT',
        path: '/conversations/:id/mute',
        summary: 'Stops pushes and banners for a thread’s messages',
        access: 'signedIn',
        input: object({id: id().required()}),
    },
    unmuteConversation: {
        method: 'DELETE',
        path: '/conversations/:id/mute',
        summary: 'Brings a thread’s pushes and banners back',
        access: 'signedIn',
        input: object({id: id().required()}),
    },
    ...groupEndpoints,
    createSocketTicket: {
        method: 'POST',
        path: '/auth/socket-ticket',
        summary: 'Gives a token for /ws that works once, within 30 seconds',
        access: 'signedIn',
        output: object({token: string().required()}),
    },
} as const satisfies Record<string, Endpoint>;
