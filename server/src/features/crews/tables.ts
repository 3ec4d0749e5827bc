import type {Table} from '../../platform/database/types';

export interface StoredCrew {
    id: string;
    leaderId: string;
    clientId: string | null;
    listId: string;
    name: string;
    /** Who chose the name. Null once they have deleted their account. */
    namedBy: string | null;
    /** The name that a moderator took away. */
    hiddenName: string | null;
    createdAt: string;
}

interface MemberRow {
    crewId: string;
    userId: string;
    position: number;
    joinedAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        crews: Table<StoredCrew>;
        crewMembers: Table<MemberRow>;
    }
}
