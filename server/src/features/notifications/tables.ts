import type {MailTopic, Notice} from '@sevenish/contract';
import type {Push} from '../../adapters/push';
import type {Table} from '../../platform/database/types';
import type {OutgoingNotice} from './outgoingNotice';

interface PushTokenRow {
    token: string;
    sessionId: string;
    platform: Push['platform'];
}

/** The notices of one kind that one person has had about one subject. */
export interface NoticeRun {
    /** A keyed hash of the person and the subject. */
    topic: string;
    kind: string;
    sent: number;
    lastSentAt: string;
    /** The latest repeat, until its turn comes. Of a topic's runs, at most one has any. */
    waiting: OutgoingNotice | null;
}

/** A notice in one person's list. */
export interface NoticeRow extends Notice {
    id: string;
    userId: string;
    subject: string;
    kind: string;
    senderIds: string[];
    /** Null once it has been seen or mailed, or never will be mailed. */
    mail: MailTopic | null;
    /** One that was sent counts as shown if the app is still open when the mail falls due. */
    banner: 'none' | 'sent' | 'shown';
    seen: boolean;
    createdAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        notices: Table<NoticeRow>;
        noticeRuns: Table<NoticeRun>;
        pushTokens: Table<PushTokenRow>;
    }
}
