import {memberBlocks, MEMBERSHIPS} from './membershipQueries';
import {IS_FROM_OTHERS, IS_SHOWN} from './messageQueries';

export interface UnreadThread {
    userId: string;
    id: string;
    /** The group's, the friend's or the place's. */
    name: string;
    /** Null unless it is a group. */
    link: string | null;
    count: number;
    firstSentAt: string;
    lastSentAt: string;
}

/** Selects an UnreadThread for each member, `own`, who has yet to read messages sent after `since` and hasn't muted them. */
export function selectUnreadThreads(since: string): string {
    return `
        select own.member_id as user_id, thread.id, thread.link, unread.*,
            coalesce(thread.title, (select display_name from users where id = other.member_id),
                (select name from restaurants where id = thread.restaurant_id)) as name
        from ${MEMBERSHIPS}
        cross join lateral (
            select count(*), min(sent_at) as first_sent_at, max(sent_at) as last_sent_at from messages
            where conversation_id = own.conversation_id and seq > own.read_seq and sent_at > ${since} and not removed
                and ${IS_SHOWN} and ${IS_FROM_OTHERS} and not ${memberBlocks('own', 'messages.sender_id')}
                and not exists (select from users where users.id = messages.sender_id and status <> 'active')
        ) as unread
        where own.role = 'user' and own.unread_count > 0 and not own.muted and unread.count > 0`;
}
