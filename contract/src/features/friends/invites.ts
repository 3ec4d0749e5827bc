import {number, object, string, type InferType} from 'yup';
import type {Endpoint} from '../../endpoint';
import {choice} from '../../fields';
import {personSchema} from '../../person';
import {sentRequestSchema} from './friendships';

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = object({
    code: string()
        .trim()
        .uppercase()
        .matches(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'This invite link is incomplete. Ask for it again.')
        .required(),
});

export const invitationSchema = object({
    inviter: personSchema.required(),
    relation: choice(['self', 'friends', 'requested', 'none']).required(),
});
export type Invitation = InferType<typeof invitationSchema>;

export const inviteEndpoints = {
    getMyInvite: {
        method: 'GET',
        path: '/me/invite',
        summary: 'Gives the caller’s invite link, and how many requests came through it',
        access: 'signedIn',
        output: object({code: string().required(), url: string().required(), uses: number().integer().required()}),
    },
    getInvitation: {
        method: 'GET',
        path: '/invites/:code',
        summary: 'Says whose invite link this is',
        access: 'signedIn',
        input: inviteCodeSchema,
        output: invitationSchema,
    },
    getInviter: {
        method: 'GET',
        path: '/invites/:code/inviter',
        summary: 'Gives the first name of an invite link’s owner',
        access: 'anyone',
        input: inviteCodeSchema,
        output: object({firstName: string().required()}),
    },
    answerInvitation: {
        method: 'POST',
        path: '/invites/:code/friend-request',
        summary: 'Sends a friend request to the owner of an invite link',
        access: 'signedIn',
        input: inviteCodeSchema,
        output: sentRequestSchema,
        status: 201,
    },
} as const satisfies Record<string, Endpoint>;
