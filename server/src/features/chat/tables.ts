import type {Message} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

interface ThreadRow {
    id: string;
    memberA: string | null;
    memberB: string | null;
    restaurantId: string | null;
    started: boolean;
    aLastSeq: number;
    aLastAt: string | null;
    aReadSeq: number;
    aUnread: number;
    bLastSeq: number;
    bLastAt: string | null;
    bReadSeq: number;
    bUnread: number;
    guestBlockedAt: string | null;
    /** The side whose person deleted their account, or whose place lost its owner. That ends the thread. */
    leftSide: Side['side'] | null;
}

/** A row of `conversation_sides`: a thread as one of its two parties sees it. A side that has left has no row. */
export interface Side {
    id: string;
    side: 'a' | 'b';
    /** Null on a place's side, as `otherId` is on its guest's and once the other person has left. */
    userId: string | null;
    otherId: string | null;
    restaurantId: string | null;
    lastSeq: number;
    lastMessageAt: string | null;
    readSeq: number;
    unreadCount: number;
    partyReadSeq: number;
    /** Only ever true on a place's side. */
    blocksGuest: boolean;
    leftSide: Side['side'] | null;
}

export interface MessageRow extends Omit<Message, 'senderRole' | 'place'> {
    side: Side['side'];
    placeId: string | null;
    withheld: boolean;
}

declare module 'knex/types/tables' {
    interface Tables {
        conversations: Table<ThreadRow>;
        conversationSides: Table<Side>;
        messages: Table<MessageRow>;
    }
}
