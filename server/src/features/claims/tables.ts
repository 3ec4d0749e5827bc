import type {Table} from '../../platform/database/types';

export interface ClaimRow {
    id: string;
    restaurantId: string;
    userId: string;
    name: string;
    role: string;
    businessEmail: string;
    state: 'pending' | 'approved' | 'rejected';
    createdAt: string;
    decidedAt: string | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        claims: Table<ClaimRow>;
    }
}
