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
                // Offline, a request fails at once. Paused, it would leave a skeleton up for good.
                networkMode: 'always',
                refetchOnReconnect: true,
                staleTime: FRESH_MS,
                // Old answers are what the app shows offline, so they go by count and not by age.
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
