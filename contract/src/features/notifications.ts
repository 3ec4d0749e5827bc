import {array, boolean, object, string, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {choice, id, instant, PAGE_SIZE, pageOf, paging} from '../fields';

/** What a banner or a push says. It never holds the text of a message. */
export interface Notice {
    title: string;
    body: string;
    /** A link into the app. */
    link: string;
}

/** How long a notice stays in a person's list. */
export const NOTICE_DAYS = 30;

export const recentNoticeSchema = object({
    id: id().required(),
    title: string().defined(),
    body: string().defined(),
    link: string().defined(),
    /** Whether the linked screen shows this news. False for a plan that the person has left. */
    shownAtLink: boolean().required(),
    seen: boolean().required(),
    createdAt: instant().required(),
});
export type RecentNotice = InferType<typeof recentNoticeSchema>;

/** What a person can choose to get by e-mail. */
export const MAIL_TOPICS = ['invitations', 'outcomes', 'unread'] as const;
export type MailTopic = (typeof MAIL_TOPICS)[number];

const mailChoicesSchema = object({
    /** To a plan or a crew, and nudges. */
    invitations: boolean().required(),
    /** Results, changes of time or place, and cancellations. */
    outcomes: boolean().required(),
    /** Unread messages and friend requests, gathered into one mail. */
    unread: boolean().required(),
});

export const mailSettingsSchema = mailChoicesSchema.shape({
    /** The server can push to one of this person's phones, and so mails them nothing. */
    getsPushes: boolean().required(),
});
export type MailSettings = InferType<typeof mailSettingsSchema>;

/** The kinds of data that the server can ask a phone to reload. */
export type LiveSubject = 'friends' | 'blocks' | 'conversations' | 'plans' | 'crews' | 'edits' | 'posts' | 'lists';

export const notificationsEndpoints = {
    listNotices: {
        method: 'GET',
        path: '/me/notices',
        summary: 'Recent notifications, newest first, apart from those of messages',
        access: 'signedIn',
        input: object({unseen: boolean(), ...paging}),
        output: pageOf(recentNoticeSchema),
    },
    markNoticesSeen: {
        method: 'POST',
        path: '/me/notices/seen',
        summary: 'Marks notifications as seen, after which they are never mailed',
        access: 'signedIn',
        input: object({
            ids: array(id().required()).max(PAGE_SIZE.most, 'Mark at most ${max} at a time.').required(),
        }),
    },
    getMailSettings: {
        method: 'GET',
        path: '/me/mail',
        summary: 'What is e-mailed while the app is closed',
        access: 'signedIn',
        output: mailSettingsSchema,
    },
    updateMailSettings: {
        method: 'PATCH',
        path: '/me/mail',
        summary: 'Chooses what is e-mailed while the app is closed',
        access: 'signedIn',
        input: mailChoicesSchema.partial(),
        output: mailSettingsSchema,
    },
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
