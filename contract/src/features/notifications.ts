import {object, string} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice} from '../fields';

/** What a banner or a push says. It never holds the text of a message. */
export interface Notice {
    title: string;
    body: string;
    /** A link into the app. */
    link: string;
}

/** What a person can choose to get by e-mail. */
export const MAIL_TOPICS = ['invitations', 'outcomes', 'unread'] as const;
export type MailTopic = (typeof MAIL_TOPICS)[number];

/** What a phone can be told to read again. */
export type LiveSubject = 'friends' | 'blocks' | 'conversations' | 'plans' | 'crews' | 'edits' | 'posts' | 'lists';

export const notificationsEndpoints = {
    setPushToken: {
        method: 'PUT',
        path: '/me/push-token',
        summary: 'Ties a phone’s push token to this session, taking it from whoever had it',
        access: 'signedIn',
        input: object({
            token: string()
                .trim()
                .matches(/^[!-~]{1,1024}$/, 'This is not a push token.')
                .required('This is not a push token.'),
            /** Android when left out. */
            platform: choice(['ios', 'android']),
        }),
    },
} as const satisfies Record<string, Endpoint>;
