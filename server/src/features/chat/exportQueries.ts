import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import {BATCH_SIZE, eachRow} from '../../platform/database/batches';
import type {RawResult} from '../../platform/database/types';
import type {PersonalData} from '../../platform/feature';
import {DELETED_NAME} from '../accounts';
import {messagesBySide} from './threads/messageQueries';

/** A thread's messages from one number to another. */
interface Span {
    id: string;
    first: number;
    last: number;
}

/** Cuts threads into batches: a long one makes many, and short ones share one. */
async function* spansOf(db: Knex, threadIds: Knex.QueryBuilder): AsyncGenerator<Span[]> {
    const threads = db('conversations')
        .whereIn('id', threadIds)
        .select(
            'id',
            db.raw('(select coalesce(max(seq), 0) from messages where conversation_id = conversations.id) as length'),
        );
    let [spans, room] = [[] as Span[], BATCH_SIZE];
    for await (const {id, length} of eachRow<{id: string; length: number}>(threads, ['id'])) {
        for (let done = 0; done < length;) {
            const count = Math.min(room, length - done);
            spans.push({id, first: done + 1, last: done + count});
            done += count;
            room -= count;
            if (room === 0) {
                yield spans;
                [spans, room] = [[], BATCH_SIZE];
            }
        }
    }
    if (spans.length > 0) {
        yield spans;
    }
}

/** Asks by number and not for "the next ones", for which the planner may sort all that is left, batch after batch. */
async function* eachMessage(
    db: Knex,
    threadIds: Knex.QueryBuilder,
    messages: Knex.QueryBuilder,
): AsyncGenerator<object> {
    const inSpan = messages
        .whereRaw('messages.conversation_id = span.id and messages.seq between span.first and span.last')
        .select('messages.seq');
    for await (const spans of spansOf(db, threadIds)) {
        const {rows} = await db.raw<RawResult<{seq: number}>>(
            `select found.* from json_to_recordset(?) as span (id uuid, first int, last int),
                lateral (select * from ? as message offset 0) as found
            order by span.id, found.seq`,
            [JSON.stringify(spans), inSpan],
        );
        yield* rows.map(row => omit(row, ['seq']));
    }
}

export const exportMessages: PersonalData['export'] = async ({db}, userId) => {
    const messages = messagesBySide(db)
        .leftJoin('users', 'users.id', 'own.otherId')
        .leftJoin('restaurants as shared', 'shared.id', 'messages.placeId')
        .where('own.userId', userId)
        .whereRaw('(messages.side = own.side or not removed)')
        .select(db.raw('coalesce(users.display_name, place.name, ?) as conversation_with', [DELETED_NAME]))
        .select(db.raw(`case messages.side when own.side then 'sent' else 'received' end as direction`))
        .select('body', 'shared.name as sharedPlace', 'sentAt');
    const guestThreads = () =>
        db('conversations')
            .join('restaurants as place', 'place.id', 'restaurantId')
            .leftJoin('users as guest', 'guest.id', 'memberA')
            .select('place.name as place', db.raw('coalesce(guest.display_name, ?) as guest', [DELETED_NAME]));
    const forPlace = {senderId: userId, side: 'b'};
    const replies = guestThreads().join('messages', 'conversationId', 'conversations.id').where(forPlace);
    const repliedIn = replies.clone().clearSelect().select('conversationId');
    const blockedGuests = guestThreads()
        .where('place.ownerUserId', userId)
        .whereNotNull('guestBlockedAt')
        .select('guestBlockedAt as createdAt');
    return {
        sections: {
            messages: eachMessage(db, db('conversationSides').where({userId}).select('id'), messages),
            venueReplies: eachMessage(db, repliedIn, replies.select('body', 'sentAt')),
            blockedGuests: eachRow(blockedGuests, ['guestBlockedAt', 'conversations.id']),
        },
    };
};
