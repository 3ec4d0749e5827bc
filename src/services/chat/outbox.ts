import {createStore} from 'zustand/vanilla';
import type {UnsentMessage} from '../../entities/thread';
import type {StoredValue} from '../session/userStorage';

/** Holds each message that would overtake one that isn't sent, and lets go of those that no longer would. */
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
    const store = createStore<{messages: UnsentMessage[]}>(() => ({messages: []}));
    const all = () => store.getState().messages;
    const find = (clientId: string) => all().find(message => message.clientId === clientId);
    let stored: StoredValue<UnsentMessage[]> | undefined;

    function keep(changed: UnsentMessage[]) {
        const messages = inTurn(changed);
        stored?.write(messages).catch(onSaveFailure);
        store.setState({messages});
    }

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

        /** The rest of its thread goes with it, in order. */
        retry: ({conversationId}: UnsentMessage) =>
            mark(message => message.conversationId === conversationId, 'waiting'),

        remove(clientId: string) {
            if (find(clientId)) {
                keep(all().filter(message => message.clientId !== clientId));
            }
        },

        async open(storage: StoredValue<UnsentMessage[]>) {
            stored = storage;
            const messages = inTurn((await storage.read()) ?? []);
            if (stored === storage) {
                store.setState({messages});
            }
        },

        close() {
            stored = undefined;
            store.setState({messages: []});
        },
    };
}

export type Outbox = ReturnType<typeof createOutbox>;
