import type {OutgoingMessage} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {MessageRow} from './messages';
import type {Side, VenueStanding} from './sides';

export interface Draft extends OutgoingMessage {
    senderId: string;
    /** The sender owns the thread's venue, and writes in its name. */
    asVenue?: boolean;
    /** The socket that it came from, which gets an ack and no copy. */
    socketId?: string;
}

/** All that decides what becomes of a draft. */
export interface DraftFacts extends VenueStanding {
    /** Null unless the sender is a party to the thread. */
    side: Side['side'] | null;
    senderName: string;
    memberA: string;
    memberB: string | null;
    restaurantId: string | null;
    lastSeq: number;
    bUnread: number;
    blockedByA: boolean;
    blockedByB: boolean;
}

export type EarlierMessage = Pick<MessageRow, 'senderId' | 'clientId' | 'id' | 'seq' | 'sentAt'>;

/** Whoever holds the lock numbers the thread's messages, so they commit in the order of their numbers. */
export async function lockThreads(trx: Knex.Transaction, ids: string[]): Promise<void> {
    await trx.raw(
        'select count(*) from (select from conversations where id = any(?) order by id for no key update) as locked',
        [ids],
    );
}

/** One row for each draft, in their order. */
export async function readFacts(trx: Knex.Transaction, drafts: Draft[]): Promise<DraftFacts[]> {
    const {rows} = await trx.raw(
        `select member_a, member_b, thread.restaurant_id, venue.tier, venue.status as venue_status,
            greatest(a_last_seq, b_last_seq) as last_seq, b_unread,
            case when as_venue then (case sender_id when venue.owner_user_id then 'b' end)
                else (case sender_id when member_a then 'a' when member_b then 'b' end) end as side,
            case when as_venue then venue.name
                else (select display_name from users where id = sender_id) end as sender_name,
            coalesce(by_a.blocker_id, of_venue.user_id) is not null as blocked_by_a,
            by_b.blocker_id is not null as blocked_by_b
        from unnest(?::uuid[], ?::uuid[], ?::boolean[]) with ordinality as draft(thread_id, sender_id, as_venue, turn)
        left join conversations as thread on thread.id = thread_id
        left join restaurants as venue on venue.id = thread.restaurant_id
        left join blocks as by_a on (by_a.blocker_id, by_a.blocked_id) = (member_a, member_b)
        left join blocks as by_b on (by_b.blocker_id, by_b.blocked_id) = (member_b, member_a)
        left join venue_blocks as of_venue on (of_venue.user_id, of_venue.restaurant_id) = (member_a, venue.id)
        order by turn`,
        [
            drafts.map(draft => draft.conversationId),
            drafts.map(draft => draft.senderId),
            drafts.map(draft => Boolean(draft.asVenue)),
        ],
    );
    return rows;
}

export async function findEarlier(trx: Knex.Transaction, drafts: Draft[]): Promise<EarlierMessage[]> {
    // The limit keeps this a look-up for each draft, however small the planner believes the table to be.
    const {rows} = await trx.raw(
        `select earlier.* from unnest(?::uuid[], ?::text[]) as draft(sender, client), lateral (
            select sender_id, client_id, id, seq, sent_at from messages
            where sender_id = sender and client_id = client limit 1
        ) as earlier`,
        [drafts.map(draft => draft.senderId), drafts.map(draft => draft.clientId)],
    );
    return rows;
}

const STORED_FIELDS = [
    'id',
    'conversationId',
    'seq',
    'side',
    'senderId',
    'clientId',
    'body',
    'placeId',
    'withheld',
    'sentAt',
] as const;

/**
 * Stores the messages and moves their threads' counters, in one statement. They travel as arrays, whose length the
 * planner can see: given JSON, it would scan every thread to update a few.
 */
export async function insertMessages(trx: Knex.Transaction, messages: MessageRow[]): Promise<void> {
    await trx.raw(
        `with stored as (
            insert into messages (id, conversation_id, seq, side, sender_id, client_id, body, place_id, withheld, sent_at)
            select * from unnest(?::uuid[], ?::uuid[], ?::integer[], ?::text[], ?::uuid[], ?::text[], ?::text[],
                ?::uuid[], ?::boolean[], ?::timestamptz[])
            returning conversation_id, seq, side, withheld, sent_at
        ), added as (
            select conversation_id,
                max(seq) filter (where side = 'a' or not withheld) as a_seq,
                max(seq) filter (where side = 'b' or not withheld) as b_seq,
                max(sent_at) filter (where side = 'a' or not withheld) as a_at,
                max(sent_at) filter (where side = 'b' or not withheld) as b_at,
                count(*) filter (where side = 'b' and not withheld) as for_a,
                count(*) filter (where side = 'a' and not withheld) as for_b
            from stored group by conversation_id
        )
        update conversations set
            a_last_seq = greatest(a_last_seq, a_seq), a_last_at = greatest(a_last_at, a_at), a_unread = a_unread + for_a,
            b_last_seq = greatest(b_last_seq, b_seq), b_last_at = greatest(b_last_at, b_at), b_unread = b_unread + for_b
        from added where id = conversation_id`,
        STORED_FIELDS.map(field => messages.map(message => message[field]) as Knex.Value),
    );
}
