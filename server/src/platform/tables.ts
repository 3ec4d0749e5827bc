import type {Table} from './database/types';

interface RateLimitRow {
    key: string;
    points: number;
    expire: number | null;
}

interface SocketRow {
    id: string;
    sessionId: string;
    ticketHash: string | null;
    expiresAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        rateLimits: Table<RateLimitRow>;
        sockets: Table<SocketRow>;
    }
}
