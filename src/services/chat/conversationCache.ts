import type {Conversation, Message} from '@sevenish/contract';
import {orderBy} from 'es-toolkit';
import {partyOf} from '../../entities/chatWording';
import {unusedThread} from '../../entities/thread';
import {Unreachable} from '../api/errors';
import {queryKey, reload} from '../api/keys';
import {wholeList} from '../api/queries';
import {patch} from '../cache/liveQueries';
import type {Core} from '../createCore';

function afterMessage(conversation: Conversation, message: Message, isUnread: boolean): Conversation {
    const {seq, senderId, senderRole, senderName, body, removed, sentAt} = message;
    if (seq <= (conversation.lastMessage?.seq ?? 0)) {
        return conversation;
    }
    return {
        ...conversation,
        lastMessage: {seq, senderId, senderRole, senderName, body, removed},
        lastMessageAt: sentAt,
        unreadCount: conversation.unreadCount + Number(isUnread),
    };
}

/** Keeps the list of conversations in step with the socket, so that a message costs no request. */
export function createConversationCache(
    {api, queries}: Pick<Core, 'api' | 'queries'>,
    onEmptyThread: (id: string) => void,
) {
    const listKey = wholeList(api, 'listConversations').queryKey;
    const find = (which: (conversation: Conversation) => boolean) => queries.getQueryData(listKey)?.find(which);

    function change(id: string, update: (conversation: Conversation) => Conversation) {
        patch(queries, queryKey('getConversation', {id}), update);
        patch<Conversation[]>(queries, listKey, list =>
            orderBy(
                list.map(each => (each.id === id ? update(each) : each)),
                ['lastMessageAt'],
                ['desc'],
            ),
        );
    }

    /** Each friendship comes with a thread, so that a first message can wait in the outbox like any other. */
    function startOffline(friendId: string, failure: unknown): Conversation {
        const friend = queries.getQueryData(wholeList(api, 'listFriends').queryKey)?.find(({id}) => id === friendId);
        if (!(failure instanceof Unreachable && friend?.conversationId)) {
            throw failure;
        }
        return unusedThread(friend.conversationId, partyOf(friend));
    }

    return {
        find,
        update: (id: string, fields: Partial<Conversation>) =>
            change(id, conversation => ({...conversation, ...fields})),

        /** Clears the count at once for a fully read thread. The server counts a partly read one. */
        markRead: (id: string, seq: number) =>
            change(id, each => (seq >= (each.lastMessage?.seq ?? 0) ? {...each, unreadCount: 0} : each)),

        addMessage(message: Message, {isUnread}: {isUnread: boolean}) {
            change(message.conversationId, conversation => afterMessage(conversation, message, isUnread));
            // System lines alone don't put a group on the list.
            if (message.senderRole !== 'system' && !find(({id}) => id === message.conversationId)) {
                void reload(queries, listKey);
            }
        },

        /** The id of the thread with a friend or a place. One that holds messages is found offline too. */
        async start({kind, id}: Pick<Conversation['party'], 'kind' | 'id'>): Promise<string> {
            const known = find(({party, partyLeft}) => party.id === id && !partyLeft);
            if (known) {
                return known.id;
            }
            const started = await api
                .call('startConversation', kind === 'venue' ? {restaurantId: id} : {userId: id})
                .catch(failure => startOffline(id, failure));
            queries.setQueryData(queryKey('getConversation', {id: started.id}), started);
            if (!started.lastMessage) {
                onEmptyThread(started.id);
            }
            return started.id;
        },
    };
}
