import {messageSeq, type Message, type Page, type Paging, type PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {isoText} from '../../../platform/database/isoText';
import {readPage} from '../../../platform/database/paging';
import {preparedReadPool} from '../../../platform/database/preparedReads';
import {cardsByIds} from '../../places';
import type {MessageRow, Side} from '../tables';

export type ReadingSide = Pick<Side, 'id' | 'side' | 'lastSeq' | 'restaurantId'>;

const MESSAGE_COLUMNS = `id, conversation_id, seq, side, sender_id, client_id, body, place_id, withheld, removed,
    ${isoText('sent_at')} as sent_at, ${isoText('read_at')} as read_at`;

export function placeCardsFor(
    context: Pick<Context, 'db' | 'clock'>,
    messages: {placeId?: string | null}[],
): Promise<Map<string, PlaceCard>> {
    return cardsByIds(context, compact(messages.map(({placeId}) => placeId)));
}

/** Leaves out whether it was withheld, and who wrote for a place. */
export function toMessage(row: MessageRow, restaurantId: string | null, cards: Map<string, PlaceCard>): Message {
    const senderPlaceId = row.side === 'b' ? restaurantId : null;
    return {
        id: row.id,
        conversationId: row.conversationId,
        seq: row.seq,
        clientId: row.clientId,
        senderId: senderPlaceId ?? row.senderId,
        senderRole: senderPlaceId ? 'venue' : 'user',
        body: row.removed ? '' : row.body,
        place: row.placeId && !row.removed ? (cards.get(row.placeId) ?? null) : null,
        removed: row.removed,
        sentAt: row.sentAt,
        readAt: row.readAt,
    };
}

/** Each message once for every side that can read it, which is joined as `own`, with its thread's `place` if any. */
export function messagesBySide(db: Knex): Knex.QueryBuilder {
    return db('messages')
        .join('conversationSides as own', 'own.id', 'conversationId')
        .leftJoin('restaurants as place', 'place.id', 'own.restaurantId')
        .whereRaw('(messages.side = own.side or not withheld)');
}

export async function readHistory(
    context: Context,
    side: ReadingSide,
    {beforeSeq = Infinity, ...paging}: Paging & {beforeSeq?: number},
): Promise<Page<Message>> {
    // On this pool the planner walks the index. Elsewhere it may take a long thread for a short one, and sort it all.
    const db = preparedReadPool(context);
    const visible = db('messages')
        .select(db.raw(MESSAGE_COLUMNS))
        .options({name: paging.cursor ? 'more messages' : 'first messages'})
        .where({conversationId: side.id})
        .where('seq', '<=', Math.min(side.lastSeq, beforeSeq - 1))
        .whereRaw('(side = ? or not withheld)', [side.side]);
    const page = await readPage<MessageRow>(visible, {direction: 'desc', columns: {seq: messageSeq}}, paging);
    const cards = await placeCardsFor(context, page.items);
    return {...page, items: page.items.map(row => toMessage(row, side.restaurantId, cards))};
}
