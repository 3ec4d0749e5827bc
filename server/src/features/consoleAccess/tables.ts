import type {Table} from '../../platform/database/types';

interface ConsoleSessionRow {
    tokenHash: string;
    email: string;
    expiresAt: string;
}

export interface ConsoleDraftRow {
    id: number;
    email: string;
    page: string;
    postedTo: string;
    /** As JSON. */
    form: string;
    expiresAt: string;
}

interface SentConsoleFormRow {
    formHash: string;
    sentAt: string;
    done: boolean;
    nextPage: string | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        consoleSessions: Table<ConsoleSessionRow>;
        consoleDrafts: Table<ConsoleDraftRow>;
        sentConsoleForms: Table<SentConsoleFormRow>;
    }
}
