import {
    countOf,
    SOCKET_PATH,
    threadLink,
    type Ack,
    type Message,
    type PlaceCard,
    type ServerFrame,
} from '@sevenish/contract';
import {createStore} from 'zustand';
import type {UnsentMessage} from '../../entities/thread';
import {newId} from '../../utils/newId';
import type {Core} from '../createCore';
import {createNotifications} from '../notifications/createNotifications';
import {createPeopleBadge} from '../notifications/peopleBadge';
import {createConversationCache} from './conversationCache';
import {createCourier} from './courier';
import {createDrafts} from './drafts';
import {reloadPeople, reloadSubjects} from './liveQueries';
import {createOutbox} from './outbox';
import {createThreadCache} from './threadCache';

const NOT_SAVED = 'This phone couldn’t save your message. Keep Sevenish open until it’s sent.';

interface Presence {
    userId: string | null;
    online: boolean;
    foreground: boolean;
}

export function isPresent({userId, online, foreground}: Presence): boolean {
    return userId !== null && online && foreground;
}

export function createChatService(core: Core) {
    const {platform, api, queries, session} = core;
    const presence = createStore<Presence>(() => ({userId: null, online: false, foreground: false}));
    const outbox = createOutbox(() => core.notices.toast(NOT_SAVED));
    const drafts = createDrafts();
    const notifications = createNotifications(core);
    const isMine = ({senderId}: Message) => senderId === presence.getState().userId;
    // A message whose acks were all lost turns up in its thread, and was sent after all.
    const settle = (message: Message) => isMine(message) && outbox.remove(message.clientId);
    const threads = createThreadCache(core, settle);
    const conversations = createConversationCache(core, id => threads.begin(id, false));

    function addMessage(message: Message) {
        threads.addMessage(message);
        conversations.addMessage(message);
    }

    function onSent({conversationId, body, place}: UnsentMessage, {clientId, id, seq, sentAt}: Ack) {
        const senderId = String(presence.getState().userId);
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

    function onNotSent({body, conversationId}: UnsentMessage) {
        notifications.warn({title: 'Message not sent', body, link: threadLink(conversationId)});
    }

    function onNews(frame: ServerFrame) {
        switch (frame.type) {
            case 'message':
                addMessage(frame);
                settle(frame);
                if (!isMine(frame)) {
                    notifications.show({
                        title: frame.senderName,
                        body: frame.body,
                        link: threadLink(frame.conversationId),
                    });
                }
                break;
            case 'revised':
                threads.revise(frame);
                void reloadSubjects(queries, 'conversations');
                break;
            case 'read':
                conversations.update(frame.conversationId, {unreadCount: frame.unreadCount});
                break;
            case 'receipt':
                conversations.update(frame.conversationId, {partyReadSeq: frame.readSeq});
                break;
            case 'notice':
                notifications.show(frame);
                break;
            case 'changed':
                void reloadSubjects(queries, frame.subject);
        }
    }

    function onConnected() {
        void threads.catchUp();
        void reloadPeople(queries);
    }

    async function fetchAddress() {
        const {token} = await api.call('createSocketTicket');
        return `${api.resolve(SOCKET_PATH).replace(/^http/, 'ws')}?token=${token}`;
    }

    const courier = createCourier(
        outbox,
        {openSocket: platform.openSocket, fetchAddress},
        {onConnected, onSent, onNotSent, onNews},
    );

    /** Having no socket is what tells the server to push, so in the background one stays only to empty the outbox. */
    function connectIfNeeded() {
        const state = presence.getState();
        courier.setActive(isPresent({...state, foreground: state.foreground || outbox.nextToSend() !== undefined}));
    }

    presence.subscribe(connectIfNeeded);
    outbox.store.subscribe(connectIfNeeded);
    core.connection.watch(online => presence.setState({online}));
    platform.foreground.watch(foreground => presence.setState({foreground}));

    session.join(drafts);
    session.join(threads);
    session.join(notifications);
    session.join(createPeopleBadge(core));
    session.join({
        start({userId, storage}) {
            presence.setState({userId});
            return outbox.open(storage.unsentValue('outbox', 1));
        },
        unsent() {
            const count = outbox.all().length;
            return count > 0 ? countOf(count, 'message') : null;
        },
        wipe() {
            presence.setState({userId: null});
            outbox.close();
        },
    });

    function send(conversationId: string, content: Pick<UnsentMessage, 'body' | 'placeId' | 'place'>) {
        outbox.add({...content, conversationId, clientId: newId(), sentAt: new Date().toISOString(), state: 'waiting'});
    }

    return {
        presence,
        outbox,
        drafts,
        notifications,
        conversations,
        threads,
        sendText: (conversationId: string, body: string) => send(conversationId, {body, place: null}),
        sendPlace: (conversationId: string, place: PlaceCard) =>
            send(conversationId, {body: place.name, placeId: place.id, place}),
    };
}
