import type {Conversation, Message} from '@sevenish/contract';
import {orderBy} from 'es-toolkit';
import {queryKey, reload} from '../api/keys';
import type {Core} from '../createCore';
import {patch} from './liveQueries';
import {wholeList} from './wholeList';

function afterMessage(conversation: Conversation, {seq, senderId, body, removed, sentAt}: Message): Conversation {
    if (seq <= (conversation.lastMessage?.seq ?? 0)) {
        return conversation;
    }
    return {
        ...conversation,
        lastMessage: {seq, senderId, body, removed},
        lastMessageAt: sentAt,
        unreadCount: conversation.unreadCount + Number(senderId === conversation.party.id),
    };
}

/** Keeps the list of conversations in step with the socket, so that a message costs no request. */
export function createConversationCache({api, queries}: Pick<Core, 'api' | 'queries'>) {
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

    return {
        find,
        update: (id: string, fields: Partial<Conversation>) =>
            change(id, conversation => ({...conversation, ...fields})),

        addMessage(message: Message) {
            change(message.conversationId, conversation => afterMessage(conversation, message));
            if (!find(({id}) => id === message.conversationId)) {
                void reload(queries, listKey);
            }
        },

        /** The id of the thread with a friend or a venue. One that holds messages is found offline too. */
        async start({kind, id}: Pick<Conversation['party'], 'kind' | 'id'>): Promise<string> {
            const known = find(({party}) => party.id === id);
            if (known) {
                return known.id;
            }
            const started = await api.call('startConversation', kind === 'venue' ? {restaurantId: id} : {userId: id});
            queries.setQueryData(queryKey('getConversation', {id: started.id}), started);
            return started.id;
        },
    };
}
