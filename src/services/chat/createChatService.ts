import {countOf, threadLink, type Ack, type Message, type PlaceCard} from '@sevenish/contract';
import {signedWords} from '../../entities/chatWording';
import {isFromOthers, linkOf, type Sender, type UnsentMessage} from '../../entities/thread';
import {newId} from '../../utils/newId';
import {isRefusal} from '../api/errors';
import {queryKey} from '../api/keys';
import {reloadSubjects} from '../cache/liveQueries';
import type {Core} from '../createCore';
import type {Notifications} from '../notifications/createNotifications';
import {createConversationCache} from './conversationCache';
import {createDrafts} from './drafts';
import {createOutbox} from './outbox';
import {startOutboxSender} from './outboxSender';
import {createReadMarks} from './readMarks';
import {createThreadCache} from './threadCache';

const NOT_SAVED = 'This phone couldn’t save your message. Keep Sevenish open until it’s sent.';

export function createChatService(core: Core, notifications: Notifications) {
    const {queries, session, socket} = core;
    const outbox = createOutbox(() => core.notices.toast(NOT_SAVED));
    const drafts = createDrafts();
    const readMarks = createReadMarks(core);
    const isMine = ({senderId}: Message) => senderId === socket.presence.getState().userId;
    const isReceived = (message: Message) => isFromOthers(message, socket.presence.getState().userId);
    // A message whose acks were all lost turns up in its thread, and was sent after all.
    const settle = (message: Message) => isMine(message) && outbox.remove(message.clientId);
    const threads = createThreadCache(core, settle);
    const conversations = createConversationCache(core, id => threads.begin(id, false));

    function addMessage(message: Message) {
        threads.addMessage(message);
        conversations.addMessage(message, {isUnread: isReceived(message)});
    }

    function onSent({conversationId, body, place}: UnsentMessage, {clientId, id, seq, sentAt}: Ack) {
        const senderId = String(socket.presence.getState().userId);
        addMessage({
            id,
            conversationId,
            seq,
            clientId,
            senderId,
            senderRole: 'user',
            body,
            place,
            removed: false,
            sentAt,
            readAt: null,
        });
    }

    function onNotSent({body, conversationId: id}: UnsentMessage) {
        const link = linkOf(queries.getQueryData(queryKey('getConversation', {id})) ?? {id});
        notifications.warn({title: 'Message not sent', body, link});
    }

    startOutboxSender(outbox, socket, {onSent, onNotSent});
    outbox.store.subscribe(() => socket.keepOpenInBackground(outbox.nextToSend() !== undefined));

    socket.on('connected', threads.catchUp);
    socket.on('changed', ({subject}) => subject === 'conversations' && threads.catchUp());
    socket.on('message', message => {
        addMessage(message);
        settle(message);
        const {senderName, body, conversationId, group, muted} = message;
        if (isReceived(message) && !muted) {
            notifications.show(
                group
                    ? {...group, body: signedWords(message)}
                    : {title: senderName, body, link: threadLink(conversationId)},
            );
        }
    });
    socket.on('revised', message => {
        threads.revise(message);
        void reloadSubjects(queries, 'conversations');
    });
    socket.on('read', ({conversationId, unreadCount}) => conversations.update(conversationId, {unreadCount}));
    socket.on('receipt', ({conversationId, readSeq}) => conversations.update(conversationId, {partyReadSeq: readSeq}));

    session.join(drafts);
    session.join(readMarks);
    session.join(threads);
    session.join({
        start: ({storage}) => outbox.open(storage.unsentValue('outbox', 1)),
        unsent() {
            const count = outbox.all().length;
            return count > 0 ? countOf(count, 'message') : null;
        },
        wipe: outbox.close,
    });

    function send(conversationId: string, content: Pick<UnsentMessage, 'body' | 'placeId' | 'place'>) {
        const sentAt = new Date().toISOString();
        const message: UnsentMessage = {...content, conversationId, clientId: newId(), sentAt, state: 'waiting'};
        outbox.add(message);
        return message;
    }

    const threadWith = (party: Sender) =>
        party.kind === 'guest' ? party.groupId : (party.groupId ?? conversations.start(party));

    /** What someone wrote lately, the newest first. Someone who was never a friend has no thread. */
    async function receivedFrom(party: Sender, conversationId?: string): Promise<Message[]> {
        try {
            const id = conversationId ?? (await threadWith(party));
            const {messages} = await queries.fetchQuery(threads.tailQuery(id));
            return messages.filter(message => message.senderId === party.id && !message.removed).reverse();
        } catch (error) {
            if (isRefusal(error, 'NOT_FRIENDS')) {
                return [];
            }
            throw error;
        }
    }

    return {
        outbox,
        drafts,
        conversations,
        threads,
        receivedFrom,
        markRead(conversationId: string, seq: number) {
            readMarks.add(conversationId, seq);
            conversations.markRead(conversationId, seq);
        },
        sendText: (conversationId: string, body: string) => send(conversationId, {body, place: null}),
        sendPlace: (conversationId: string, place: PlaceCard) =>
            send(conversationId, {body: place.name, placeId: place.id, place}),
    };
}
