import type {Table} from '../../platform/database/types';

export interface FriendshipRow {
    id: string;
    requesterId: string;
    addresseeId: string;
    state: 'pending' | 'accepted' | 'declined';
    typedEmail: string | null;
    /** A pending request from someone whom the addressee has declined before. */
    followsDecline: boolean;
    createdAt: string;
}

/** A view: each friendship twice, once from either end. */
interface FriendRow {
    userId: string;
    friendId: string;
    createdAt: string;
}

interface BlockRow {
    blockerId: string;
    blockedId: string;
    createdAt: string;
}

interface PlaceBlockRow {
    userId: string;
    restaurantId: string;
    createdAt: string;
}

interface InviteRow {
    code: string;
    inviterId: string;
    uses: number;
}

declare module 'knex/types/tables' {
    interface Tables {
        friendships: Table<FriendshipRow>;
        friends: Table<FriendRow>;
        blocks: Table<BlockRow>;
        venueBlocks: Table<PlaceBlockRow>;
        invites: Table<InviteRow>;
    }
}
