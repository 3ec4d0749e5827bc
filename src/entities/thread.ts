import {
    threadLink,
    type Conversation,
    type Message,
    type OutgoingMessage,
    type Page,
    type Party,
} from '@sevenish/contract';
import {sortBy, uniqBy} from 'es-toolkit';

/** A message in the outbox. */
export interface UnsentMessage extends OutgoingMessage {
    place: Message['place'];
    /** By the phone's clock, which never decides the order. */
    sentAt: string;
    /** `held` means waiting behind an earlier message in the thread that failed or was refused. */
    state: 'waiting' | 'held' | 'failed' | 'refused';
    /** The server's reason for refusing it. */
    reason?: string;
}

export type ThreadItem = Message | UnsentMessage;

export function isUnsent(item: ThreadItem): item is UnsentMessage {
    return 'state' in item;
}

export function isWithDeletedAccount({kind, partyLeft}: Conversation): boolean {
    return kind === 'friend' && Boolean(partyLeft);
}

/** Only messages from other people count as unread or raise a banner. */
export function isFromOthers({senderId, senderRole}: Message, userId: string | null | undefined): boolean {
    return senderId !== userId && senderRole !== 'system';
}

export function linkOf({id, link}: Pick<Conversation, 'id' | 'link'>): string {
    return link ?? threadLink(id);
}

/** A friend's or a group's thread that is known to exist, so that a first message can wait for the network. */
export function unusedThread(id: string, party: Conversation['party']): Conversation {
    const kind = party.kind === 'group' ? 'group' : 'friend';
    return {id, kind, party, state: 'open', lastMessage: null, lastMessageAt: null, unreadCount: 0, partyReadSeq: 0};
}

/** Whoever can be blocked, with the group in which they were met. A guest exists only there. */
export type Sender = Pick<Party, 'id' | 'name'> &
    ({kind: Party['kind']; groupId?: string} | {kind: 'guest'; groupId: string});

export function fellowIn(
    groupId: string,
    {id, role, displayName}: {id: string; role: Message['senderRole']; displayName: string},
): Sender {
    return {kind: role === 'guest' ? 'guest' : 'person', id, name: displayName, groupId};
}

/** The newest part of a thread. */
export interface ThreadTail {
    /** The oldest first. */
    messages: Message[];
    /** Nothing is missing up to here. Later messages came live, and may have gaps between them. */
    completeSeq: number;
    hasOlder: boolean;
    /** How many of a group's erasures it has caught up with. */
    erasures?: number;
}

function inOrder(newer: Message[], known: Message[]): Message[] {
    return sortBy(
        uniqBy([...newer, ...known], ({seq}) => seq),
        ['seq'],
    );
}

export function withMessage(tail: ThreadTail, message: Message): ThreadTail {
    if (message.seq <= tail.completeSeq) {
        return tail;
    }
    const completeSeq = message.seq === tail.completeSeq + 1 ? message.seq : tail.completeSeq;
    return {...tail, completeSeq, messages: inOrder([message], tail.messages)};
}

/** Adds the server's newest page. Older messages are dropped if there would be a gap before the page. */
export function withNewestPage(tail: ThreadTail | undefined, {items, nextCursor}: Page<Message>): ThreadTail {
    const oldestSeq = items.at(-1)?.seq ?? 0;
    const completeSeq = items[0]?.seq ?? 0;
    if (tail && nextCursor && oldestSeq <= tail.completeSeq + 1) {
        return {...tail, completeSeq: Math.max(completeSeq, tail.completeSeq), messages: inOrder(items, tail.messages)};
    }
    const cameLive = tail?.messages.filter(({seq}) => seq > completeSeq) ?? [];
    return cameLive.reduce(withMessage, {
        ...tail,
        completeSeq,
        hasOlder: nextCursor !== null,
        messages: inOrder(items, []),
    });
}

/** Drops deleted messages: those that were known before the page was requested, but are missing from it. */
export function withoutDeleted(tail: ThreadTail, {items, nextCursor}: Page<Message>, knownSeq: number): ThreadTail {
    const oldestSeq = (nextCursor && items.at(-1)?.seq) || 0;
    const isDeleted = ({seq}: Message) => seq >= oldestSeq && seq <= knownSeq && !items.some(item => item.seq === seq);
    return {...tail, messages: tail.messages.filter(message => !isDeleted(message))};
}

export function shortened(tail: ThreadTail, length: number): ThreadTail {
    return tail.messages.length > length ? {...tail, hasOlder: true, messages: tail.messages.slice(-length)} : tail;
}

export type Delivery = UnsentMessage['state'] | 'sending' | 'sent' | 'read';

/** What to say under one's own message. One that has been sent gets a note only while it ends the thread. */
export function deliveryOf(
    item: ThreadItem,
    {isLast, partyReadSeq, offline}: {isLast: boolean; partyReadSeq: number; offline: boolean},
): Delivery | undefined {
    if (isUnsent(item)) {
        return item.state === 'waiting' && !offline ? 'sending' : item.state;
    }
    if (isLast) {
        return item.seq <= partyReadSeq ? 'read' : 'sent';
    }
}
