import {
    id,
    instant,
    Refusal,
    takesMessages,
    tiersWith,
    type Conversation,
    type InputOf,
    type Message,
    type Page,
    type PlaceStanding,
} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {readPage, type PageOrder} from '../../../platform/database/paging';
import type {Query} from '../../../platform/database/types';
import {defineLimit} from '../../../platform/rateLimit';
import {DELETED_NAME} from '../../accounts';
import {areFriends, toParty, type PartyRow} from '../../friends';
import {lockPlaces, placeNotFound} from '../../places';
import type {MemberRow, ThreadRow} from '../tables';
import {
    findMembership,
    HAS_ENDED,
    isClosed,
    membershipsWithLastMessage,
    PARTY_IS_BLOCKED,
    PLACE_STANDING,
    placeTakesNoMessages,
    senderNameOf,
    threadNotFound,
    type LastMessageRow,
    type Membership,
} from './membershipQueries';
import {readHistory, wordsOf} from './messageQueries';
import {addThread, findThread, type Pair} from './threadQueries';

interface ConversationRow
    extends
        Membership,
        LastMessageRow,
        PartyRow,
        PlaceStanding,
        Pick<ThreadRow, 'link' | 'erasures'>,
        Pick<MemberRow, 'muted'> {
    senderName: string | null;
    partyReadSeq: number;
    blocked?: boolean;
}

export const LATEST_FIRST: PageOrder = {
    direction: 'desc',
    columns: {'own.lastMessageAt': instant(), 'thread.id': id()},
};

const limitStarts = defineLimit({
    name: 'start conversation',
    times: 100,
    perSeconds: 3600,
    message: 'You’ve started a lot of conversations. Try again in a while.',
});

// Nothing of a deleted account is kept, so its thread lends it an id.
const CONVERSATION_COLUMNS = `${PLACE_STANDING}, users.photo_id, thread.link, thread.erasures, own.muted,
    case thread.kind when 'friend' then 'person' else thread.kind end as party_kind,
    coalesce(other.member_id, thread.restaurant_id, thread.id) as party_id,
    coalesce(thread.title, users.display_name, place.name, '${DELETED_NAME}') as party_name,
    coalesce(other.read_seq, 0) as party_read_seq,
    case thread.kind when 'group' then ${senderNameOf('last')} end as sender_name`;

function conversationsOf(db: Knex, userId: string): Query<ConversationRow> {
    return membershipsWithLastMessage(db)
        .leftJoin('restaurants as place', 'place.id', 'thread.restaurantId')
        .where('own.memberId', userId)
        .select(db.raw(CONVERSATION_COLUMNS));
}

function lastMessageOf(row: ConversationRow): Conversation['lastMessage'] {
    const {senderId, body, removed, ...signature} = wordsOf(row, row);
    const message = {seq: row.lastSeq, senderId, body, removed};
    return row.kind === 'group' ? {...message, ...signature} : message;
}

function toConversation(row: ConversationRow): Conversation {
    const {kind, link, erasures, lastMessageAt, unreadCount, partyReadSeq} = row;
    const unblockedState = isClosed(row) ? 'closed' : 'open';
    return {
        id: row.id,
        kind,
        party: toParty(row),
        state: row.blocked ? 'blocked' : unblockedState,
        lastMessage: row.lastSeq > 0 ? lastMessageOf(row) : null,
        lastMessageAt,
        unreadCount,
        partyReadSeq,
        ...(row.ended && {partyLeft: true}),
        ...(row.muted && {muted: true}),
        ...(link && {link, erasures}),
    };
}

export async function listConversations(
    context: Context,
    actor: Actor,
    {groups = false, ...paging}: InputOf<'listConversations'>,
): Promise<Page<Conversation>> {
    const open = conversationsOf(context.db, actor.id).whereRaw(
        `own.last_message_at is not null and not ${PARTY_IS_BLOCKED} and case thread.kind when 'group' then ?
            when 'venue' then ${HAS_ENDED} or (place.status = 'live' and place.tier = any(?)) else true end`,
        [groups, tiersWith('messages')],
    );
    // Named, because planning these joins takes ten times as long as running them.
    const name = paging.cursor ? 'more conversations' : 'first conversations';
    const page = await readPage<ConversationRow>(open.options({name}), LATEST_FIRST, paging);
    return {...page, items: page.items.map(toConversation)};
}

export async function getConversation(context: Context, actor: Actor, input: {id: string}): Promise<Conversation> {
    const row = await conversationsOf(context.db, actor.id)
        .where('thread.id', input.id)
        .first<ConversationRow | undefined>(context.db.raw(`${PARTY_IS_BLOCKED} as blocked`));
    if (!row) {
        throw threadNotFound();
    }
    return toConversation(row);
}

/** A thread outlives its friendship, so only a new one needs the two to be friends. */
async function threadWithPerson(context: Context, actor: Actor, userId: string): Promise<{id: string}> {
    const {db} = context;
    const pair: Pair = {kind: 'friend', userId: actor.id, otherId: userId};
    const existing = await findThread(db, pair);
    if (existing) {
        if (!existing.started) {
            await db('conversations').where({id: existing.id}).update({started: true});
        }
        return existing;
    }
    if (!(await areFriends(db, actor.id, userId))) {
        throw new Refusal('NOT_FRIENDS', 'You can only start a conversation with a friend.');
    }
    await limitStarts(context, actor.id);
    return addThread(db, pair);
}

async function requireTakingMessages(db: Knex, placeId: string): Promise<void> {
    const place = await db('restaurants as place')
        .where({id: placeId, status: 'live'})
        .first<PlaceStanding | undefined>(db.raw(PLACE_STANDING));
    if (!place || !takesMessages(place)) {
        throw place ? placeTakesNoMessages() : placeNotFound();
    }
}

async function threadWithPlace(context: Context, actor: Actor, restaurantId: string): Promise<{id: string}> {
    const {db} = context;
    const pair: Pair = {kind: 'venue', userId: actor.id, otherId: restaurantId};
    await requireTakingMessages(db, restaurantId);
    const existing = await findThread(db, pair);
    if (existing) {
        return existing;
    }
    await limitStarts(context, actor.id);
    return db.transaction(async trx => {
        // Again under the lock, or the removal of its owner could miss this thread.
        await lockPlaces(trx, [restaurantId]);
        await requireTakingMessages(trx, restaurantId);
        return addThread(trx, pair);
    });
}

export async function startConversation(
    context: Context,
    actor: Actor,
    {userId, restaurantId}: InputOf<'startConversation'>,
): Promise<Conversation> {
    const thread = userId ? threadWithPerson(context, actor, userId) : threadWithPlace(context, actor, restaurantId!);
    return getConversation(context, actor, await thread);
}

export async function listMessages(
    context: Context,
    actor: Actor,
    {id: conversationId, ...paging}: InputOf<'listMessages'>,
): Promise<Page<Message>> {
    const own = await findMembership(context, {id: conversationId, memberId: actor.id});
    if (!own) {
        throw threadNotFound();
    }
    return readHistory(context, own, paging);
}
