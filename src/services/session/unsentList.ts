import {createStore} from 'zustand/vanilla';
import type {StoredValue} from './userStorage';

/** A queue's items, in memory and in the storage of whoever is signed in. */
export function createUnsentList<T>(onSaveFailure: () => void) {
    const store = createStore<{items: T[]}>(() => ({items: []}));
    let stored: StoredValue<T[]> | undefined;

    return {
        store,
        all: () => store.getState().items,

        keep(items: T[]) {
            stored?.write(items).catch(onSaveFailure);
            store.setState({items});
        },

        async open(storage: StoredValue<T[]>, prepare: (items: T[]) => T[]) {
            stored = storage;
            const items = prepare((await storage.read()) ?? []);
            if (stored === storage) {
                store.setState({items});
            }
        },

        close() {
            stored = undefined;
            store.setState({items: []});
        },
    };
}
