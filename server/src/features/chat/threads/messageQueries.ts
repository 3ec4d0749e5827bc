import {firstNameOf, messageSeq, type Message, type Page, type Paging, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {isoText} from '../../../platform/database/isoText';
import {readPageBySql, type PageOrder} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import {cardsByIds} from '../../places';
import type {MessageRow} from '../tables';
import {MEMBERSHIPS, OWN_THREADS, senderNameOf, type Membership, type MembershipKey} from './membershipQueries';

type Thread = Pick<Membership, 'id' | 'kind' | 'restaurantId'>;
export type NamedMessage = Omit<MessageRow, 'conversationId' | 'guestName' | 'withheldFrom'> & {
    senderName: string | null;
};
type HistoryRow = NamedMessage & Omit<Thread, 'id'>;
type Words = 'senderId' | 'senderRole' | 'senderName' | 'body' | 'removed';

/** Whether one of `messages` is there for the member `own` to read. */
export const IS_SHOWN = '(messages.seq > own.since_seq and own.member_id = any(messages.withheld_from) is not true)';

/** Whether another member wrote it. Only such a message can be unread. */
export const IS_FROM_OTHERS = `case messages.sender_role
    when 'system' then false when 'venue' then own.role <> 'venue' else messages.sender_id <> own.member_id end`;

const selectHistory = (pageClauses: string) => `
    select thread.kind, thread.restaurant_id, page.* from ${OWN_THREADS} cross join lateral (
        select id, seq, sender_id, sender_role, client_id, body, place_id, removed,
            ${isoText('sent_at')} as sent_at, ${isoText('read_at')} as read_at,
            case thread.kind when 'group' then ${senderNameOf('messages')} end as sender_name
        from messages
        where conversation_id = thread.id and seq < least(own.last_seq + 1, :beforeSeq) and ${IS_SHOWN}
        ${pageClauses}
    ) as page
    where thread.id = :id and own.member_id = :memberId order by seq desc`;

const NEWEST_FIRST: PageOrder = {direction: 'desc', columns: {seq: messageSeq}};

export function placeCardsFor(
    context: Pick<Context, 'db' | 'clock'>,
    messages: {placeId?: string | null}[],
): Promise<Map<string, PlaceCard>> {
    return cardsByIds(context, compact(messages.map(({placeId}) => placeId)));
}

/** A message's sender and text as members see them. The person who wrote for a place isn't revealed. */
export function wordsOf(row: Pick<NamedMessage, Words>, {id, kind, restaurantId}: Thread): Pick<Message, Words> {
    const {senderRole, senderName, removed} = row;
    if (senderRole === 'system') {
        const body = senderName ? `${firstNameOf({displayName: senderName})} ${row.body}` : row.body;
        return {senderId: id, senderRole, body, removed};
    }
    const senderId = (senderRole === 'venue' ? restaurantId : row.senderId)!;
    const body = removed ? '' : row.body;
    return kind === 'group'
        ? {senderId, senderRole, senderName: senderName!, body, removed}
        : {senderId, senderRole, body, removed};
}

export function toMessage(row: NamedMessage, thread: Thread, cards: Map<string, PlaceCard>): Message {
    return {
        id: row.id,
        conversationId: thread.id,
        seq: row.seq,
        clientId: row.clientId,
        place: row.placeId && !row.removed ? (cards.get(row.placeId) ?? null) : null,
        sentAt: row.sentAt,
        readAt: row.readAt,
        ...wordsOf(row, thread),
    };
}

/** Each message once for every member who can read it, with their membership and its thread's `place` if any. */
export function messagesByReader(db: Knex): Knex.QueryBuilder {
    return db
        .fromRaw(MEMBERSHIPS)
        .join('messages', 'messages.conversationId', 'thread.id')
        .leftJoin('restaurants as place', 'place.id', 'thread.restaurantId')
        .whereRaw(IS_SHOWN);
}

/** The newest first. The page is empty for someone who isn't in the thread. */
export async function readHistory(
    context: Context,
    {id, memberId}: MembershipKey,
    {beforeSeq, ...paging}: Paging & {beforeSeq?: number},
): Promise<Page<Message>> {
    const {items, nextCursor} = await readPageBySql(
        (clauses, values) =>
            runPrepared<HistoryRow>(context, selectHistory(clauses), {id, memberId, beforeSeq, ...values}),
        NEWEST_FIRST,
        paging,
    );
    const cards = await placeCardsFor(context, items);
    return {
        items: items.map(row => toMessage(row, {id, kind: row.kind, restaurantId: row.restaurantId}, cards)),
        nextCursor,
    };
}
