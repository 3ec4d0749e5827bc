import type {Message} from '@sevenish/contract';
import {queryOptions} from '@tanstack/react-query';
import {shortened, withMessage, withNewestPage, type ThreadTail} from '../../entities/thread';
import {reload} from '../api/keys';
import type {Core} from '../createCore';

const TAIL_LENGTH = 50;
const TAILS = 'threadTail';

/** Holds the newest messages of the threads that were opened. Older ones are read page by page, and not kept. */
export function createThreadCache(
    {api, queries}: Pick<Core, 'api' | 'queries'>,
    onFetched: (message: Message) => void,
) {
    function tailQuery(id: string) {
        const queryKey = [TAILS, id];
        return queryOptions({
            queryKey,
            staleTime: 0,
            async queryFn() {
                const page = await api.call('listMessages', {id, limit: TAIL_LENGTH});
                // Read only now, so as to keep what came live meanwhile.
                const tail = withNewestPage(queries.getQueryData<ThreadTail>(queryKey), page);
                queries.setQueryData(queryKey, tail);
                page.items.forEach(onFetched);
                return tail;
            },
        });
    }

    const change = (id: string, update: (tail: ThreadTail) => ThreadTail) =>
        queries.setQueryData(tailQuery(id).queryKey, tail => tail && update(tail));

    return {
        tailQuery,
        catchUp: () => reload(queries, [TAILS]),
        shorten: (id: string) => change(id, tail => shortened(tail, TAIL_LENGTH)),

        addMessage(message: Message) {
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
    };
}
