import {NO_NEEDS, type Needs} from '@sevenish/contract';
import {createStore} from 'zustand/vanilla';
import type {Session} from './session/createSession';
import type {StoredValue} from './session/userStorage';

interface OwnNeeds {
    needs: Needs;
    /** The row that opened the form in order to apply them. */
    savedFor?: string;
}

/** The person's needs, which this phone keeps and their account doesn't. */
export function createNeeds({session}: {session: Pick<Session, 'join'>}) {
    const store = createStore<OwnNeeds>(() => ({needs: NO_NEEDS}));
    let stored: StoredValue<Needs> | undefined;

    session.join({
        async start({storage}) {
            stored = storage.unsentValue('needs', 1);
            store.setState({needs: (await stored.read()) ?? NO_NEEDS}, true);
        },
        wipe: () => store.setState({needs: NO_NEEDS}, true),
    });

    return {
        store,
        async save(needs: Needs, savedFor?: string) {
            await stored?.write(needs);
            store.setState({needs, savedFor});
        },
    };
}
