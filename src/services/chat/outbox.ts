import type {UnsentMessage} from '../../entities/thread';
import {createUnsentList} from '../session/unsentList';
import type {StoredValue} from '../session/userStorage';

/** Holds each message that would overtake a failed one in its thread, and releases the others. */
function inTurn(messages: UnsentMessage[]): UnsentMessage[] {
    const stuckThreads = new Set<string>();
    return messages.map(message => {
        if (message.state === 'failed' || message.state === 'refused') {
            stuckThreads.add(message.conversationId);
            return message;
        }
        const state = stuckThreads.has(message.conversationId) ? 'held' : 'waiting';
        return state === message.state ? message : {...message, state};
    });
}

/** The messages that have no ack yet, in the order in which they were written. */
export function createOutbox(onSaveFailure: () => void) {
    const list = createUnsentList<UnsentMessage>(onSaveFailure);
    const {store, all, close} = list;
    const find = (clientId: string) => all().find(message => message.clientId === clientId);
    const keep = (changed: UnsentMessage[]) => list.keep(inTurn(changed));

    function mark(which: (message: UnsentMessage) => boolean, state: UnsentMessage['state'], reason?: string) {
        keep(all().map(message => (which(message) ? {...message, state, reason} : message)));
    }

    return {
        store,
        all,
        find,
        add: (message: UnsentMessage) => keep([...all(), message]),
        nextToSend: () => all().find(({state}) => state === 'waiting'),
        refuse: (clientId: string, reason: string) => mark(message => message.clientId === clientId, 'refused', reason),
        failWaiting: () => mark(({state}) => state === 'waiting', 'failed'),

        /** Retries every unsent message in the thread, in order. */
        retry: ({conversationId}: UnsentMessage) =>
            mark(message => message.conversationId === conversationId, 'waiting'),

        remove(clientId: string) {
            if (find(clientId)) {
                keep(all().filter(message => message.clientId !== clientId));
            }
        },

        open: (storage: StoredValue<UnsentMessage[]>) => list.open(storage, inTurn),
        close,
    };
}

export type Outbox = ReturnType<typeof createOutbox>;
