import {Refusal, type Message, type OutgoingMessage, type Page, type Paging} from '@sevenish/contract';
import {omit} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {defineLimit} from '../../../platform/rateLimit';
import {DELETED_NAME, requireUser} from '../../accounts';
import {limitChanges} from '../../friends';
import {requireOwner, requireTier, type Owner} from '../../places';
import {sendMessages} from '../sending/sendingService';
import type {Side} from '../tables';
import {LATEST_FIRST} from '../threads/conversationService';
import {readHistory} from '../threads/messageQueries';
import {markRead} from '../threads/readStateService';
import {requireSide, sidesWithLastMessage, threadEnded, type LastMessageRow} from '../threads/sideQueries';

type ThreadKey = {restaurantId: string; conversationId: string};

/** A display name is all that a place learns of a guest. */
export interface GuestThread {
    id: string;
    guestName: string;
    /** Empty when a moderator removed it, and null when a blocked guest has written only to a former owner. */
    lastBody: string | null;
    lastMessageAt: string;
    answered: boolean;
    unreadCount: number;
}

export type GuestMessage = Omit<Message, 'senderId' | 'clientId'>;

const limitReplies = defineLimit({
    name: 'venue reply',
    times: 120,
    perSeconds: 60,
    message: 'That’s too many replies at once. Try again in a minute.',
});

async function requireInbox({db}: Context, owner: Owner, restaurantId: string): Promise<void> {
    requireTier(await requireOwner(db, owner, restaurantId), 'messages');
}

async function requirePlaceSide(context: Context, owner: Owner, key: ThreadKey): Promise<Side> {
    await requireInbox(context, owner, key.restaurantId);
    return requireSide(context.db, {id: key.conversationId, restaurantId: key.restaurantId, side: 'b'});
}

/** The threads of blocked guests are a list of their own. */
export async function listGuestThreads(
    context: Context,
    owner: Owner,
    {restaurantId, blocked = false, ...paging}: {restaurantId: string; blocked?: boolean} & Paging,
): Promise<Page<GuestThread>> {
    await requireInbox(context, owner, restaurantId);
    const threads = sidesWithLastMessage(context.db)
        .where({'own.restaurantId': restaurantId, 'own.side': 'b', 'own.blocksGuest': blocked})
        .whereRaw('(own.last_seq > 0 or own.blocks_guest)')
        .select(context.db.raw('coalesce(users.display_name, ?) as guest_name', [DELETED_NAME]));
    const page = await readPage<Side & LastMessageRow & Omit<GuestThread, 'answered'>>(threads, LATEST_FIRST, paging);
    return {
        ...page,
        items: page.items.map(({id, guestName, lastBody, lastMessageAt, lastSide, unreadCount}) => ({
            id,
            guestName,
            lastBody,
            lastMessageAt,
            answered: lastSide === 'b',
            unreadCount: blocked ? 0 : unreadCount,
        })),
    };
}

export async function countUnreadGuestThreads(context: Context, owner: Owner, restaurantId: string): Promise<number> {
    await requireInbox(context, owner, restaurantId);
    const unread = await context
        .db('conversationSides')
        .where({restaurantId, side: 'b', blocksGuest: false})
        .where('unreadCount', '>', 0)
        .count()
        .first();
    return Number(unread?.count);
}

/** One page of a thread, the newest message first. Reading it marks it as read. */
export async function readGuestThread(
    context: Context,
    owner: Owner,
    {restaurantId, conversationId, ...paging}: ThreadKey & Paging,
): Promise<Page<GuestMessage> & {guestName: string; blocked: boolean; guestLeft: boolean}> {
    const side = await requirePlaceSide(context, owner, {restaurantId, conversationId});
    const guest = side.otherId ? await requireUser(context.db, side.otherId) : undefined;
    const page = await readHistory(context, side, paging);
    await markRead(context, side, side.lastSeq);
    return {
        ...page,
        items: page.items.map(message => omit(message, ['senderId', 'clientId'])),
        guestName: guest?.displayName ?? DELETED_NAME,
        guestLeft: !guest,
        blocked: side.blocksGuest,
    };
}

/** A form that is submitted twice with the same `clientId` sends one message. */
export async function replyAsPlace(context: Context, owner: Owner, message: OutgoingMessage): Promise<void> {
    await limitReplies(context, owner.id);
    const [answer] = await sendMessages(context, [{...message, senderId: owner.id, asPlace: true}]);
    if (answer instanceof Refusal) {
        throw answer;
    }
}

/** The update waits for the thread's lock, so no message that is being stored can land after the block. */
export async function setGuestBlocked(
    context: Context,
    owner: Owner,
    {blocked, ...key}: ThreadKey & {blocked: boolean},
): Promise<void> {
    const {id} = await requirePlaceSide(context, owner, key);
    await limitChanges(context, owner.id);
    const changed = await context
        .db('conversations')
        .where({id, leftSide: null})
        .update({guestBlockedAt: blocked ? context.clock.now() : null});
    if (!changed) {
        throw threadEnded();
    }
}
