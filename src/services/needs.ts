import {NO_NEEDS, type Needs} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {Core} from './createCore';
import type {StoredValue} from './session/userStorage';

interface OwnNeeds {
    needs: Needs;
    /** The row that opened the form, and will apply the needs. */
    savedFor?: string;
}

/** The person's needs, which are stored on this phone and not in their account. */
export function createNeeds({api, session}: Pick<Core, 'api' | 'session'>) {
    const store = createStore<OwnNeeds>(() => ({needs: NO_NEEDS}));
    let stored: StoredValue<Needs> | undefined;

    async function save(needs: Needs, savedFor?: string) {
        const target = stored;
        await target?.write(needs);
        if (stored === target) {
            store.setState({needs, savedFor});
        }
    }

    /** After signing in, starts from the needs that the person has applied, unless they save others first. */
    async function startFromApplied() {
        const before = store.getState();
        const {needs} = await api.call('getAppliedNeeds');
        if (store.getState() === before) {
            await save(needs);
        }
    }

    session.join({
        async start({storage}) {
            stored = storage.unsentValue('needs', 1);
            const needs = await stored.read();
            store.setState({needs: needs ?? NO_NEEDS}, true);
            if (!needs) {
                // If it fails, the next launch tries again.
                startFromApplied().catch(noop);
            }
        },
        wipe() {
            stored = undefined;
            store.setState({needs: NO_NEEDS}, true);
        },
    });

    return {store, save};
}
