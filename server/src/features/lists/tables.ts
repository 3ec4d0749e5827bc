import type {ListKind} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface ListRow {
    id: string;
    kind: ListKind;
    ownerId: string | null;
    clientId: string | null;
    name: string;
    placeCount: number;
    nameCount: number;
    hidden: boolean;
    changedAt: string;
}

interface MemberRow {
    listId: string;
    userId: string;
    joinedAt: string;
}

/** It has a place or a name. Its words belong to whoever added it. */
export interface EntryRow {
    id: string;
    listId: string;
    restaurantId: string | null;
    name: string | null;
    address: string | null;
    note: string;
    foldedWords: string;
    importKeys: string[] | null;
    takenDown: boolean;
    filtered: boolean;
    hidden: boolean;
    addedBy: string;
    addedAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        lists: Table<ListRow>;
        listMembers: Table<MemberRow>;
        listEntries: Table<EntryRow>;
    }
}
