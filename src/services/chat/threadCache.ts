import type {Conversation, Message, OutgoingMessage} from '@sevenish/contract';
import {queryOptions} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {
    isFromOthers,
    shortened,
    withMessage,
    withNewestPage,
    withoutDeleted,
    type ThreadTail,
} from '../../entities/thread';
import {reload} from '../api/keys';
import {wholeList} from '../api/queries';
import type {Core} from '../createCore';

const TAIL_LENGTH = 50;
const TAILS = 'threadTail';
const THREADS_LOADED_AHEAD = 10;

/** Holds the newest messages of recent and opened threads. Older ones are read page by page, and not kept. */
export function createThreadCache(
    {api, queries, offlineCopies}: Pick<Core, 'api' | 'queries' | 'offlineCopies'>,
    onFetched: (message: Message) => void,
) {
    const tailOf = (id: string) => queries.getQueryData<ThreadTail>([TAILS, id]);

    function tailQuery(id: string) {
        const queryKey = [TAILS, id];
        return queryOptions({
            queryKey,
            staleTime: 0,
            async queryFn() {
                const knownSeq = tailOf(id)?.messages.at(-1)?.seq ?? 0;
                const page = await api.call('listMessages', {id, limit: TAIL_LENGTH});
                // Read the cache after the request, to keep messages that arrived meanwhile.
                const known = tailOf(id);
                const tail = withNewestPage(known && withoutDeleted(known, page, knownSeq), page);
                queries.setQueryData(queryKey, tail);
                page.items.forEach(onFetched);
                return tail;
            },
        });
    }

    const change = (id: string, update: (tail: ThreadTail) => ThreadTail) =>
        queries.setQueryData(tailQuery(id).queryKey, tail => tail && update(tail));

    /** Gives a thread that was never loaded somewhere to keep messages. It stays stale, so opening it loads it. */
    function begin(id: string, hasOlder: boolean) {
        const {queryKey} = tailQuery(id);
        if (!queries.getQueryData(queryKey)) {
            queries.setQueryData(queryKey, {messages: [], completeSeq: 0, hasOlder});
        }
    }

    /** Loads the threads that the list previews, so that they open offline. An open thread loads itself. */
    function loadAhead(conversations: Conversation[]) {
        for (const {id, lastMessage} of conversations.slice(0, THREADS_LOADED_AHEAD)) {
            const isOpen = () =>
                queries
                    .getQueryCache()
                    .find({queryKey: [TAILS, id]})
                    ?.isActive();
            if ((tailOf(id)?.completeSeq ?? 0) < (lastMessage?.seq ?? 0) && !isOpen()) {
                void queries.prefetchQuery(tailQuery(id));
            }
        }
    }

    /** Someone who leaves may erase their messages, and this phone must then drop them too. */
    function recheckErased(conversations: Conversation[], userId: string) {
        for (const {id, partyLeft, erasures = 0} of conversations) {
            const tail = tailOf(id);
            if (partyLeft && tail?.messages.some(({senderId}) => senderId !== userId)) {
                // The thread never goes stale by age, so it loads once after each `catchUp`.
                void queries.prefetchQuery({...tailQuery(id), staleTime: Infinity});
            } else if (tail && (tail.erasures ?? 0) < erasures) {
                queries.fetchQuery(tailQuery(id)).then(() => change(id, fresh => ({...fresh, erasures})), noop);
            }
        }
    }

    /** Drops the messages of groups that the person has left. */
    function forgetUnlisted(conversations: Conversation[], userId: string) {
        const listedIds = new Set(conversations.map(({id}) => id));
        const isLost = (id: string) =>
            !listedIds.has(id) && Boolean(tailOf(id)?.messages.some(message => isFromOthers(message, userId)));
        queries.removeQueries({
            queryKey: [TAILS],
            type: 'inactive',
            fetchStatus: 'idle',
            predicate: ({queryKey}) => isLost(String(queryKey[1])),
        });
    }

    return {
        tailQuery,
        begin,
        holds: ({conversationId, clientId}: OutgoingMessage) =>
            tailOf(conversationId)?.messages.some(message => message.clientId === clientId),
        catchUp: () => reload(queries, [TAILS]),
        shorten: (id: string) => change(id, tail => shortened(tail, TAIL_LENGTH)),

        addMessage(message: Message) {
            begin(message.conversationId, message.seq > 1);
            const tail = change(message.conversationId, known => withMessage(known, message));
            if (!tail || tail.completeSeq < message.seq) {
                void reload(queries, [TAILS, message.conversationId]);
            }
        },

        revise(message: Message) {
            change(message.conversationId, tail => ({
                ...tail,
                messages: tail.messages.map(each => (each.id === message.id ? message : each)),
            }));
            void reload(queries, ['listMessages', {id: message.conversationId}]);
        },

        start({userId}: {userId: string}) {
            offlineCopies.keep(wholeList(api, 'listConversations'), ({data, isSuccess, isFetching}) => {
                if (isSuccess && !isFetching) {
                    loadAhead(data);
                    recheckErased(data, userId);
                    forgetUnlisted(data, userId);
                }
            });
        },
    };
}
