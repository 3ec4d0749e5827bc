import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {orderBy} from 'es-toolkit';
import type {Signal} from '../../definitions/System';
import {retryFailures} from './retryFailures';

const FRESH_MS = 30_000;
export const MOST_IDLE_QUERIES = 150;

function dropOldest(queries: QueryClient) {
    const cache = queries.getQueryCache();
    const idle = cache.findAll({fetchStatus: 'idle', predicate: query => query.getObserversCount() === 0});
    const newestFirst = orderBy(idle, [query => query.state.dataUpdatedAt], ['desc']);
    newestFirst.slice(MOST_IDLE_QUERIES).forEach(query => cache.remove(query));
}

export function createQueries(online: Signal, foreground: Signal): QueryClient {
    const queries = new QueryClient({
        defaultOptions: {
            queries: {
                // Fail at once when offline. A paused request would show its skeleton for ever.
                networkMode: 'always',
                refetchOnReconnect: true,
                staleTime: FRESH_MS,
                // The app shows old answers offline, so they are evicted by count instead of age.
                gcTime: Infinity,
                retry: false,
            },
            mutations: {networkMode: 'always', gcTime: 0},
        },
    });
    queries.getQueryCache().subscribe(({type}) => type === 'observerRemoved' && dropOldest(queries));
    retryFailures(queries.getQueryCache());
    online.watch(value => onlineManager.setOnline(value));
    foreground.watch(value => focusManager.setFocused(value));
    return queries;
}
