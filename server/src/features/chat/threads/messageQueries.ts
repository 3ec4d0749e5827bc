import {firstNameOf, messageSeq, type Message, type Page, type Paging, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {isoText} from '../../../platform/database/isoText';
import {readPage} from '../../../platform/database/paging';
import {preparedReadPool} from '../../../platform/database/preparedReads';
import {cardsByIds} from '../../places';
import type {MessageRow} from '../tables';
import {MEMBERSHIPS, senderNameOf, type Membership} from './membershipQueries';

type Thread = Pick<Membership, 'id' | 'kind' | 'restaurantId'>;
export type NamedMessage = Omit<MessageRow, 'guestName' | 'withheldFrom'> & {senderName: string | null};
type Words = 'senderId' | 'senderRole' | 'senderName' | 'body' | 'removed';

/** Whether one of `messages` is there for the member `own` to read. */
export const IS_SHOWN = '(messages.seq > own.since_seq and own.member_id = any(messages.withheld_from) is not true)';

/** Whether another member wrote it. Only such a message can be unread. */
export const IS_FROM_OTHERS = `case messages.sender_role
    when 'system' then false when 'venue' then own.role <> 'venue' else messages.sender_id <> own.member_id end`;

const MESSAGE_COLUMNS = `id, conversation_id, seq, sender_id, sender_role, client_id, body, place_id, removed,
    ${isoText('sent_at')} as sent_at, ${isoText('read_at')} as read_at,
    case when ? then ${senderNameOf('messages')} end as sender_name`;

export function placeCardsFor(
    context: Pick<Context, 'db' | 'clock'>,
    messages: {placeId?: string | null}[],
): Promise<Map<string, PlaceCard>> {
    return cardsByIds(context, compact(messages.map(({placeId}) => placeId)));
}

/** Who said what, as members are told. That leaves out who wrote for a place. */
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
        conversationId: row.conversationId,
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

export async function readHistory(
    context: Context,
    own: Membership,
    {beforeSeq = Infinity, ...paging}: Paging & {beforeSeq?: number},
): Promise<Page<Message>> {
    // On this pool the planner walks the index. Elsewhere it may take a long thread for a short one, and sort it all.
    const db = preparedReadPool(context);
    const shown = db('messages')
        .select(db.raw(MESSAGE_COLUMNS, [own.kind === 'group']))
        .options({name: paging.cursor ? 'more messages' : 'first messages'})
        .joinRaw(`join (select ?::uuid as member_id, ?::integer as since_seq) as own on ${IS_SHOWN}`, [
            own.memberId,
            own.sinceSeq,
        ])
        .where({conversationId: own.id})
        .where('seq', '<=', Math.min(own.lastSeq, beforeSeq - 1));
    const page = await readPage<NamedMessage>(shown, {direction: 'desc', columns: {seq: messageSeq}}, paging);
    const cards = await placeCardsFor(context, page.items);
    return {...page, items: page.items.map(row => toMessage(row, own, cards))};
}
