import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import {eachRow} from '../../platform/database/batches';
import type {RawResult} from '../../platform/database/types';
import type {PersonalData} from '../../platform/feature';
import {DELETED_NAME} from '../accounts';
import {THREADS_WITH_TRACES} from './threads/leavingQueries';
import {senderNameOf} from './threads/membershipQueries';
import {IS_FROM_OTHERS, IS_SHOWN, messagesByReader} from './threads/messageQueries';

/** Messages can be long, and other requests wait while a batch is read. */
export const MESSAGES_PER_BATCH = 50;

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
    let [spans, room] = [[] as Span[], MESSAGES_PER_BATCH];
    for await (const {id, length} of eachRow<{id: string; length: number}>(threads, ['id'])) {
        for (let done = 0; done < length;) {
            const count = Math.min(room, length - done);
            spans.push({id, first: done + 1, last: done + count});
            done += count;
            room -= count;
            if (room === 0) {
                yield spans;
                [spans, room] = [[], MESSAGES_PER_BATCH];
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

const threadsOf = (db: Knex, memberId: string) =>
    db('conversationMembers').join('conversations', 'id', 'conversationId').where({memberId});

function oneToOneMessages(db: Knex, userId: string): AsyncGenerator<object> {
    const messages = messagesByReader(db)
        .leftJoin('users', 'users.id', 'other.memberId')
        .leftJoin('restaurants as shared', 'shared.id', 'messages.placeId')
        .where('own.memberId', userId)
        .whereRaw(`not (removed and ${IS_FROM_OTHERS})`)
        .select(db.raw('coalesce(users.display_name, place.name, ?) as conversation_with', [DELETED_NAME]))
        .select(db.raw(`case when ${IS_FROM_OTHERS} then 'received' else 'sent' end as direction`))
        .select('body', 'shared.name as sharedPlace', 'sentAt');
    return eachMessage(db, threadsOf(db, userId).whereNot({kind: 'group'}).select('id'), messages);
}

/** From a group that the person has left, or that is hidden, only their own messages are exported, with no title. */
function groupMessages(db: Knex, userId: string): AsyncGenerator<object> {
    const messages = db('messages')
        .join('conversations as thread', 'thread.id', 'messages.conversationId')
        .joinRaw(
            `left join conversation_members as own
            on own.conversation_id = thread.id and own.member_id = ? and not thread.hidden`,
            [userId],
        )
        .leftJoin('restaurants as shared', 'shared.id', 'messages.placeId')
        .whereRaw(`(sender_id = ? or (${IS_SHOWN} and not removed))`, [userId])
        .select(db.raw('case when own.member_id is not null then thread.title end as "group"'))
        .select(db.raw(`${senderNameOf('messages')} as sender`))
        .select('senderRole', 'body', 'shared.name as sharedPlace', 'sentAt');
    const groups = db('conversations')
        .where({kind: 'group'})
        .whereRaw(`id = any(array(${THREADS_WITH_TRACES}))`, {memberIds: [userId]});
    return eachMessage(db, groups.select('id'), messages);
}

export const exportMessages: PersonalData['export'] = async ({db}, userId) => {
    const guestThreads = () =>
        db('conversations')
            .join('restaurants as place', 'place.id', 'restaurantId')
            .joinRaw(
                `left join conversation_members as diner on diner.conversation_id = conversations.id and diner.role = 'user'`,
            )
            .leftJoin('users as guest', 'guest.id', 'diner.memberId')
            .select('place.name as place', db.raw('coalesce(guest.display_name, ?) as guest', [DELETED_NAME]));
    const forPlace = {senderId: userId, senderRole: 'venue'};
    const replies = guestThreads().join('messages', 'messages.conversationId', 'conversations.id').where(forPlace);
    const repliedIn = replies.clone().clearSelect().select('conversations.id');
    const blockedGuests = guestThreads()
        .where('place.ownerUserId', userId)
        .whereNotNull('guestBlockedAt')
        .select('guestBlockedAt as createdAt');
    const groups = threadsOf(db, userId)
        .where({kind: 'group', hidden: false})
        .select('title', 'muted')
        .select(
            db.raw(`array(
                select guest.guest_name from conversation_members as guest
                where guest.conversation_id = id and guest.member_id = any(conversation_members.blocked_guest_ids)
            ) as blocked_guests`),
        );
    return {
        sections: {
            messages: oneToOneMessages(db, userId),
            groups: eachRow(groups, ['id']),
            groupMessages: groupMessages(db, userId),
            venueReplies: eachMessage(db, repliedIn, replies.select('body', 'sentAt')),
            blockedGuests: eachRow(blockedGuests, ['guestBlockedAt', 'conversations.id']),
        },
    };
};
