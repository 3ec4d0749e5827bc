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
import {readPageBySql, type PageOrder} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import {defineLimit} from '../../../platform/rateLimit';
import {DELETED_NAME} from '../../accounts';
import {areFriends, toParty, type PartyRow} from '../../friends';
import {lockPlaces, placeNotFound} from '../../places';
import type {MemberRow, ThreadRow} from '../tables';
import {
    findMembership,
    HAS_ENDED,
    isClosed,
    LAST_MESSAGE_COLUMNS,
    PARTY_IS_BLOCKED,
    PLACE_STANDING,
    placeTakesNoMessages,
    senderNameOf,
    threadNotFound,
    WITH_LAST_MESSAGE,
    type LastMessageRow,
    type Membership,
} from './membershipQueries';
import {readHistory, wordsOf} from './messageQueries';
import {addThread, findThread, type Pair} from './threadQueries';

interface ConversationRow
    extends
        Pick<Membership, 'id' | 'kind' | 'restaurantId' | 'ended' | 'lastSeq'>,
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

// Nothing of a deleted account is kept, so the thread's id stands in for the account's.
const CONVERSATION_COLUMNS = `${LAST_MESSAGE_COLUMNS}, thread.kind, thread.restaurant_id, ${HAS_ENDED} as ended,
    ${PLACE_STANDING}, own.last_seq, users.photo_id, thread.link, thread.erasures, own.muted,
    case thread.kind when 'friend' then 'person' else thread.kind end as party_kind,
    coalesce(other.member_id, thread.restaurant_id, thread.id) as party_id,
    coalesce(thread.title, users.display_name, place.name, '${DELETED_NAME}') as party_name,
    coalesce(other.read_seq, 0) as party_read_seq,
    case thread.kind when 'group' then ${senderNameOf('last')} end as sender_name`;

const OWN_CONVERSATIONS = `${WITH_LAST_MESSAGE} left join restaurants as place on place.id = thread.restaurant_id
    where own.member_id = :userId`;

const ONE_CONVERSATION = `
    select ${CONVERSATION_COLUMNS}, ${PARTY_IS_BLOCKED} as blocked from ${OWN_CONVERSATIONS} and thread.id = :id`;

const selectOpenConversations = (pageClauses: string) => `
    select ${CONVERSATION_COLUMNS} from ${OWN_CONVERSATIONS}
        and own.last_message_at is not null and not ${PARTY_IS_BLOCKED}
        and case thread.kind when 'group' then :groups
            when 'venue' then ${HAS_ENDED} or (place.status = 'live' and place.tier = any(:tiers)) else true end
        ${pageClauses}`;

function lastMessageOf(row: ConversationRow): Conversation['lastMessage'] {
    const {senderId, body, removed, senderRole, senderName} = wordsOf(row, row);
    const message = {seq: row.lastSeq, senderId, body, removed};
    return row.kind === 'group' ? {senderRole, senderName, ...message} : message;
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
    const tiers = tiersWith('messages');
    const page = await readPageBySql(
        (clauses, values) =>
            runPrepared<ConversationRow>(context, selectOpenConversations(clauses), {
                userId: actor.id,
                groups,
                tiers,
                ...values,
            }),
        LATEST_FIRST,
        paging,
    );
    return {...page, items: page.items.map(toConversation)};
}

export async function getConversation(context: Context, actor: Actor, input: {id: string}): Promise<Conversation> {
    const [row] = await runPrepared<ConversationRow>(context, ONE_CONVERSATION, {userId: actor.id, id: input.id});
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
        // Checked again under the lock, or removing the place's owner could miss this thread.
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
    const key = {id: conversationId, memberId: actor.id};
    const page = await readHistory(context, key, paging);
    if (page.items.length === 0 && !(await findMembership(context, key))) {
        throw threadNotFound();
    }
    return page;
}
