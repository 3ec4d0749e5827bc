import type {MailTopic} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

interface RecipientRow extends Record<MailTopic, boolean> {
    userId: string;
    messagesToldAt: string | null;
}

export interface SentMail {
    id: string;
    userId: string;
    senderId: string | null;
    /** What it was about, as a link into the app. */
    link: string;
    sentAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        mailRecipients: Table<RecipientRow>;
        sentMails: Table<SentMail>;
    }
}
