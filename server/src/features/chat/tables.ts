import type {Conversation, Message} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface ThreadRow {
    id: string;
    kind: Conversation['kind'];
    /** The two members' ids in order. Null in a group, and once one of the two has left. */
    pair: string[] | null;
    restaurantId: string | null;
    /** False for the thread that comes with a friendship, until one of the two asks for it. */
    started: boolean;
    guestBlockedAt: string | null;
    /** A group's name, and the link to whatever it belongs to. */
    title: string | null;
    link: string | null;
    hidden: boolean;
    erasures: number;
    erasedSeq: number;
}

/** Someone who has left has no row. */
export interface MemberRow {
    conversationId: string;
    /** A user's id, a place's or a guest's. */
    memberId: string;
    role: 'user' | 'venue' | 'guest';
    guestName: string | null;
    /** The member can read only the messages after this number. */
    sinceSeq: number;
    lastSeq: number;
    /** Null until the member has a message that isn't a system line. */
    lastMessageAt: string | null;
    readSeq: number;
    unreadCount: number;
    muted: boolean;
    /** A guest has no account to keep blocks in, so a guest's list also holds the users whom they blocked. */
    blockedGuestIds: string[] | null;
}

export interface MessageRow extends Omit<Message, 'senderId' | 'senderName' | 'place'> {
    /** For a place's message, the owner who wrote it. For a system line, the person it is about. */
    senderId: string | null;
    guestName: string | null;
    placeId: string | null;
    /** The members who never get it, because of a block. */
    withheldFrom: string[] | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        conversations: Table<ThreadRow>;
        conversationMembers: Table<MemberRow>;
        messages: Table<MessageRow>;
    }
}
