import type {Message, OutgoingMessage, Page, Paging} from '@sevenish/contract';
import {omit} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {defineLimit} from '../../../platform/rateLimit';
import {DELETED_NAME, requireUser} from '../../accounts';
import {limitChanges} from '../../friends';
import {requireOwner, requireTier, type Owner} from '../../places';
import {sendMessage} from '../sending/sendingService';
import {LATEST_FIRST} from '../threads/conversationService';
import {
    LAST_MESSAGE_COLUMNS,
    requireMembership,
    threadEnded,
    WITH_LAST_MESSAGE,
    type LastMessageRow,
} from '../threads/membershipQueries';
import {readHistory} from '../threads/messageQueries';
import {markRead} from '../threads/readStateService';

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

async function requirePlaceMembership(context: Context, owner: Owner, key: ThreadKey) {
    await requireInbox(context, owner, key.restaurantId);
    return requireMembership(context.db, {id: key.conversationId, memberId: key.restaurantId});
}

/** The threads of blocked guests are a list of their own. */
export async function listGuestThreads(
    context: Context,
    owner: Owner,
    {restaurantId, blocked = false, ...paging}: {restaurantId: string; blocked?: boolean} & Paging,
): Promise<Page<GuestThread>> {
    await requireInbox(context, owner, restaurantId);
    const threads = context.db
        .fromRaw(WITH_LAST_MESSAGE)
        .where('own.memberId', restaurantId)
        .whereRaw(blocked ? 'guest_blocked_at is not null' : 'guest_blocked_at is null and own.last_seq > 0')
        .select(
            context.db.raw(`${LAST_MESSAGE_COLUMNS}, coalesce(users.display_name, ?) as guest_name`, [DELETED_NAME]),
        );
    const page = await readPage<LastMessageRow & Omit<GuestThread, 'answered' | 'lastBody'>>(
        threads,
        LATEST_FIRST,
        paging,
    );
    return {
        ...page,
        items: page.items.map(({id, guestName, body, lastMessageAt, senderRole, unreadCount}) => ({
            id,
            guestName,
            lastBody: body,
            lastMessageAt,
            answered: senderRole === 'venue',
            unreadCount: blocked ? 0 : unreadCount,
        })),
    };
}

export async function countUnreadGuestThreads(context: Context, owner: Owner, restaurantId: string): Promise<number> {
    await requireInbox(context, owner, restaurantId);
    const unread = await context
        .db('conversationMembers')
        .join('conversations', 'id', 'conversationId')
        .where({memberId: restaurantId, guestBlockedAt: null})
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
    const own = await requirePlaceMembership(context, owner, {restaurantId, conversationId});
    const guest = own.otherId ? await requireUser(context.db, own.otherId) : undefined;
    const page = await readHistory(context, own, paging);
    await markRead(context, own, own.lastSeq);
    return {
        ...page,
        items: page.items.map(message => omit(message, ['senderId', 'clientId'])),
        guestName: guest?.displayName ?? DELETED_NAME,
        guestLeft: !guest,
        blocked: own.blocksOther,
    };
}

export async function replyAsPlace(context: Context, owner: Owner, message: OutgoingMessage): Promise<void> {
    await limitReplies(context, owner.id);
    await sendMessage(context, {...message, senderId: owner.id, senderRole: 'venue'});
}

/** The update waits for the thread's lock, so no message that is being stored can land after the block. */
export async function setGuestBlocked(
    context: Context,
    owner: Owner,
    {blocked, ...key}: ThreadKey & {blocked: boolean},
): Promise<void> {
    const {id} = await requirePlaceMembership(context, owner, key);
    await limitChanges(context, owner.id);
    const changed = await context
        .db('conversations')
        .where({id})
        .whereNotNull('pair')
        .update({guestBlockedAt: blocked ? context.clock.now() : null});
    if (!changed) {
        throw threadEnded();
    }
}
