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

declare module 'knex/types/tables' {
    interface Tables {
        noticeRuns: Table<NoticeRun>;
        pushTokens: Table<PushTokenRow>;
    }
}
