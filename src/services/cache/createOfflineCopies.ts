import {
    QueryObserver,
    type QueryClient,
    type QueryKey,
    type QueryObserverOptions,
    type QueryObserverResult,
} from '@tanstack/react-query';
import {debounce, noop} from 'es-toolkit';

export const LONGEST_WAIT_MS = 3000;

/**
 * Keeps answers current and in the cache while no screen shows them, so that they are there offline. Their first load
 * waits for `load`, since on a slow connection it would hold up the first screen.
 */
export function createOfflineCopies(queries: QueryClient) {
    const kept: {enable(): void; release(): void}[] = [];
    const loadLater = debounce(() => kept.forEach(({enable}) => enable()), LONGEST_WAIT_MS);

    return {
        load: loadLater.flush,

        /** Call this as a session starts. The copy is kept until the session ends. */
        keep<Data, Key extends QueryKey>(
            query: QueryObserverOptions<Data, Error, Data, Data, Key>,
            onChange: (result: QueryObserverResult<Data>) => void = noop,
        ) {
            const observer = new QueryObserver(queries, {...query, enabled: false});
            kept.push({enable: () => observer.setOptions(query), release: observer.subscribe(onChange)});
            return observer;
        },

        start: () => loadLater(),

        wipe() {
            loadLater.cancel();
            kept.splice(0).forEach(({release}) => release());
        },
    };
}
