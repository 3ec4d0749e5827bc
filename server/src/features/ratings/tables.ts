import type {Rating, RatingReply} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface Moderated {
    hidden: boolean;
    /** Hidden only until a moderator has read it. */
    held: boolean;
}

export interface RatingRow extends Omit<Rating, 'author' | 'state' | 'reply' | 'priceLevel'>, Moderated {
    restaurantId: string;
    userId: string;
    priceLevel: number | null;
}

export interface ReplyRow extends Omit<RatingReply, 'state'>, Moderated {
    ratingId: string;
    authorId: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        ratings: Table<RatingRow>;
        ratingReplies: Table<ReplyRow>;
    }
}
