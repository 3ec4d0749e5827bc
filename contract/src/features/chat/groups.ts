import {array, boolean, object, string, type InferType} from 'yup';
import {onReadersClock} from '../../clockWording';
import type {Endpoint} from '../../endpoint';
import {choice, id} from '../../fields';
import {firstNameOf} from '../../names';
import type {Message} from './messages';

export const GROUP_LIMITS = {people: 31, guests: 30} as const;

const STATUSES = new Map([
    ['On my way', 'is on the way'],
    ['Running late', 'is running late'],
    ['I’m here', 'is here'],
]);

/** These are sent as ordinary messages. A group shows them as status lines instead of bubbles. */
export const QUICK_REPLIES = [...STATUSES.keys()];

type Signed = Partial<Pick<Message, 'senderRole' | 'senderName'>>;

/** The label above a message in a group. */
export function senderLabel({senderRole, senderName = ''}: Signed): string {
    return firstNameOf({displayName: senderName}) + (senderRole === 'guest' ? ' · guest' : '');
}

/** The sentence that a group shows in place of a bubble, if the message has one. */
export function lineOf({senderRole, senderName, body}: Signed & Pick<Message, 'body'>): string | undefined {
    if (senderRole === 'system') {
        return onReadersClock(body);
    }
    const status = STATUSES.get(body);
    if (status && senderName) {
        return `${firstNameOf({displayName: senderName})}${senderRole === 'guest' ? ' (guest)' : ''} ${status}`;
    }
}

const groupMemberSchema = object({
    /** The `senderId` of their messages. */
    id: id().required(),
    role: choice(['user', 'guest']).required(),
    displayName: string().required(),
    photoUrl: string().nullable().defined(),
    /** Whether the caller has blocked this member. */
    blocked: boolean().required(),
});
export type FellowMember = InferType<typeof groupMemberSchema>;

const guestInThread = object({id: id().required(), guestId: id().required()});

export const groupEndpoints = {
    getGroupMembers: {
        method: 'GET',
        path: '/conversations/:id/members',
        summary: 'Gives the other people and guests in a group',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: object({members: array(groupMemberSchema).required()}),
    },
    blockGroupGuest: {
        method: 'PUT',
        path: '/conversations/:id/blocks/:guestId',
        summary: 'Stops messages between the caller and a guest of a group, who is not told',
        access: 'signedIn',
        input: guestInThread,
    },
    unblockGroupGuest: {
        method: 'DELETE',
        path: '/conversations/:id/blocks/:guestId',
        summary: 'Lets later messages pass between the caller and a guest again',
        access: 'signedIn',
        input: guestInThread,
    },
} as const satisfies Record<string, Endpoint>;
