import {createStore} from 'zustand/vanilla';
import type {UnsentMessage} from '../../entities/thread';
import type {StoredValue} from '../session/userStorage';

/** The messages that have no ack yet, in the order in which they were written. */
export function createOutbox(onSaveFailure: () => void) {
    const store = createStore<{messages: UnsentMessage[]}>(() => ({messages: []}));
    const all = () => store.getState().messages;
    const find = (clientId: string) => all().find(message => message.clientId === clientId);
    let stored: StoredValue<UnsentMessage[]> | undefined;

    function keep(messages: UnsentMessage[]) {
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

        /** All of them, or a later one would overtake the one that failed. */
        failWaiting: () => mark(({state}) => state === 'waiting', 'failed'),

        /** Those of its thread that failed go with it, for the same reason. */
        retry: ({clientId, conversationId}: UnsentMessage) =>
            mark(
                message =>
                    message.clientId === clientId ||
                    (message.state === 'failed' && message.conversationId === conversationId),
                'waiting',
            ),

        remove(clientId: string) {
            if (find(clientId)) {
                keep(all().filter(message => message.clientId !== clientId));
            }
        },

        async open(storage: StoredValue<UnsentMessage[]>) {
            stored = storage;
            const messages = (await storage.read()) ?? [];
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
