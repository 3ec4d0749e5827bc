import {noop, uniqBy} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {SearchScope} from '../entities/searchScope';
import {searchWordsSchema} from '../entities/searchTerms';
import type {Session} from './session/createSession';
import type {StoredValue} from './session/userStorage';

const MOST_RECENT = 5;

interface Searches {
    /** Only the words, newest first. Storing the boxes would leave a trail of where someone has been. */
    recent: string[];
    /** What another screen wants Explore to search for. The scope defaults to around the person. */
    requested?: {words: string; scope?: SearchScope};
}

export function createSearches({session}: {session: Pick<Session, 'join' | 'store'>}) {
    const store = createStore<Searches>(() => ({recent: []}));
    let stored: StoredValue<string[]> | undefined;

    function keep(change: (recent: string[]) => string[]) {
        const recent = change(store.getState().recent);
        store.setState({recent});
        stored?.write(recent).catch(noop);
    }

    session.join({
        async start({storage}) {
            stored = storage.value('recentSearches', 1);
            store.setState({recent: (await stored.read()) ?? []});
        },
        wipe: () => store.setState({recent: [], requested: undefined}),
    });

    // As with stored answers, drop anything that names a former home area.
    session.store.subscribe(({user}, {user: before}) => {
        const home = before?.homeAreaName;
        if (user && home && home !== user.homeAreaName) {
            keep(recent => recent.filter(words => !words.toLowerCase().includes(home.toLowerCase())));
        }
    });

    return {
        store,
        remember(words: string) {
            if (words && searchWordsSchema.isValidSync({q: words})) {
                keep(recent => uniqBy([words, ...recent], each => each.toLowerCase()).slice(0, MOST_RECENT));
            }
        },
        clear: () => keep(() => []),
        request: (requested: Searches['requested']) => store.setState({requested}),
    };
}
