import type {PostKind, SponsoredCardForm} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface PostRow {
    id: string;
    restaurantId: string;
    authorId: string;
    kind: PostKind;
    title: string;
    body: string;
    date: string;
    startTime: string | null;
    endTime: string | null;
    repeatsUntil: string | null;
    lastDate: string;
    skippedDates: string[];
    /** `held` by the text filter until a moderator has read it, or `hidden` by a moderator. */
    state: 'live' | 'held' | 'hidden';
    createdAt: string;
    /** When its day or start was last changed. */
    movedAt: string | null;
}

/** A date of a post that is in someone's calendar. */
interface FollowedDateRow {
    postId: string;
    userId: string;
    startsAt: string;
    /** The post no longer starts then, and they have been told. */
    told: boolean;
}

interface FeedEntryRow {
    id: string;
    postId: string | null;
    restaurantId: string;
    kind: PostKind | 'photos';
    date: string;
    startMinute: number | null;
    endMinute: number;
    rank: number;
    areaId: string | null;
    timeZone: string;
    dayStartsAt: string;
    startsAt: string | null;
    endsAt: string;
}

export interface SponsoredCardRow extends SponsoredCardForm {
    id: string;
    /** After a report. */
    hidden: boolean;
}

declare module 'knex/types/tables' {
    interface Tables {
        posts: Table<PostRow>;
        cancelledPosts: Table<Pick<PostRow, 'id' | 'lastDate'>>;
        followedDates: Table<FollowedDateRow>;
        feedEntries: Table<FeedEntryRow>;
        sponsoredCards: Table<SponsoredCardRow>;
    }
}
