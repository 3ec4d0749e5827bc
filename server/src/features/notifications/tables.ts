import type {Push} from '../../adapters/push';
import type {Table} from '../../platform/database/types';

interface PushTokenRow {
    token: string;
    sessionId: string;
    platform: Push['platform'];
}

declare module 'knex/types/tables' {
    interface Tables {
        pushTokens: Table<PushTokenRow>;
    }
}
