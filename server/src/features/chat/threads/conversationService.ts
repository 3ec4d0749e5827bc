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
    type Paging,
    type PlaceStanding,
} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {readPage, type PageOrder} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import type {Query} from '../../../platform/database/types';
import {defineLimit} from '../../../platform/rateLimit';
import {DELETED_NAME} from '../../accounts';
import {areFriends, toParty, type PartyRow} from '../../friends';
import {lockPlaces, placeNotFound} from '../../places';
import type {Side} from '../tables';
import {readHistory, type ReadingSide} from './messageQueries';
import {
    isClosed,
    PARTY_IS_BLOCKED,
    PLACE_STANDING,
    placeTakesNoMessages,
    sidesWithLastMessage,
    threadNotFound,
    type LastMessageRow,
} from './sideQueries';
import {addThread, findThread, threadMembers} from './threadQueries';

type ConversationRow = Side & LastMessageRow & PartyRow & PlaceStanding & {blocked?: boolean};

export const LATEST_FIRST: PageOrder = {direction: 'desc', columns: {'own.lastMessageAt': instant(), 'own.id': id()}};

const limitStarts = defineLimit({
    name: 'start conversation',
    times: 100,
    perSeconds: 3600,
    message: 'You’ve started a lot of conversations. Try again in a while.',
});

/** Nothing of a deleted account is kept, so its thread lends it an id. */
function conversationsOf(db: Knex, userId: string): Query<ConversationRow> {
    return sidesWithLastMessage(db)
        .leftJoin('restaurants as place', 'place.id', 'own.restaurantId')
        .where('own.userId', userId)
        .select('users.photoId', db.raw(PLACE_STANDING))
        .select(
            db.raw(`
                case when own.restaurant_id is null then 'person' else 'venue' end as party_kind,
                coalesce(own.other_id, own.restaurant_id, own.id) as party_id,
                coalesce(users.display_name, place.name, '${DELETED_NAME}') as party_name`),
        );
}

function toConversation(actor: Actor, row: ConversationRow): Conversation {
    const {lastMessageAt, unreadCount, partyReadSeq} = row;
    const unblockedState = isClosed(row) ? 'closed' : 'open';
    return {
        id: row.id,
        kind: row.restaurantId ? 'venue' : 'friend',
        party: toParty(row),
        state: row.blocked ? 'blocked' : unblockedState,
        ...(row.leftSide && {partyLeft: true}),
        lastMessage: row.lastSide && {
            seq: row.lastSeq,
            senderId: row.lastSide === row.side ? actor.id : row.partyId,
            body: row.lastBody ?? '',
            removed: Boolean(row.lastRemoved),
        },
        lastMessageAt,
        unreadCount,
        partyReadSeq,
    };
}

export async function listConversations(context: Context, actor: Actor, paging: Paging): Promise<Page<Conversation>> {
    const open = conversationsOf(context.db, actor.id)
        .where('own.lastSeq', '>', 0)
        .whereRaw(`not ${PARTY_IS_BLOCKED}`)
        .whereRaw(
            `(own.restaurant_id is null or own.left_side is not null or (place.status = 'live' and place.tier = any(?)))`,
            [tiersWith('messages')],
        );
    // Named, because planning these joins takes ten times as long as running them.
    const name = paging.cursor ? 'more conversations' : 'first conversations';
    const page = await readPage<ConversationRow>(open.options({name}), LATEST_FIRST, paging);
    return {...page, items: page.items.map(row => toConversation(actor, row))};
}

export async function getConversation(context: Context, actor: Actor, input: {id: string}): Promise<Conversation> {
    const row = await conversationsOf(context.db, actor.id)
        .where('own.id', input.id)
        .first<ConversationRow | undefined>(context.db.raw(`${PARTY_IS_BLOCKED} as blocked`));
    if (!row) {
        throw threadNotFound();
    }
    return toConversation(actor, row);
}

/** A thread outlives its friendship, so only a new one needs the two to be friends. */
async function threadWithPerson(context: Context, actor: Actor, userId: string): Promise<{id: string}> {
    const {db} = context;
    const members = threadMembers(actor.id, userId);
    const existing = await findThread(db, members);
    if (existing) {
        if (!existing.started) {
            await db('conversations').where(members).update({started: true});
        }
        return existing;
    }
    if (!(await areFriends(db, actor.id, userId))) {
        throw new Refusal('NOT_FRIENDS', 'You can only start a conversation with a friend.');
    }
    await limitStarts(context, actor.id);
    return addThread(db, members);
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
    const members = {memberA: actor.id, restaurantId};
    await requireTakingMessages(db, restaurantId);
    const existing = await findThread(db, members);
    if (existing) {
        return existing;
    }
    await limitStarts(context, actor.id);
    return db.transaction(async trx => {
        // Again under the lock, or the removal of its owner could miss this thread.
        await lockPlaces(trx, [restaurantId]);
        await requireTakingMessages(trx, restaurantId);
        return addThread(trx, members);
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

const OWN_SIDE =
    'select id, side, last_seq, restaurant_id from conversation_sides where id = :id and user_id = :userId';

export async function listMessages(
    context: Context,
    actor: Actor,
    {id: conversationId, ...paging}: InputOf<'listMessages'>,
): Promise<Page<Message>> {
    const [side] = await runPrepared<ReadingSide>(context, OWN_SIDE, {id: conversationId, userId: actor.id});
    if (!side) {
        throw threadNotFound();
    }
    return readHistory(context, side, paging);
}
