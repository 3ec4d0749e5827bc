import {focusManager, notifyManager, onlineManager, type Query, type QueryCache} from '@tanstack/react-query';
import {noop, random} from 'es-toolkit';
import {isTemporary} from '../api/errors';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

function retry(query: Query) {
    // In other cases the query reloads when its screen, the app or the network comes back.
    if (query.isActive() && focusManager.isFocused() && onlineManager.isOnline()) {
        const {status, error, fetchMeta} = query.state;
        notifyManager.batch(() => {
            // With the same `meta`, a list whose next page failed asks for that page.
            query.fetch(undefined, {meta: fetchMeta ?? undefined}).catch(noop);
            // A fetch clears the error of a query with no data, which would blink from message to skeleton and back.
            query.setState({status, error});
        });
    }
}

/**
 * Tries a failed query again, ever more slowly, for as long as it is wanted. React-query's own retries would hold back
 * the error, and keep a pull to refresh spinning, until they ended.
 */
export function retryFailures(cache: QueryCache): void {
    const runs = new WeakMap<Query, {failures: number; timer: ReturnType<typeof setTimeout>}>();

    cache.subscribe(event => {
        const {query} = event;
        const happened = event.type === 'updated' ? event.action.type : event.type;
        if (happened !== 'error' && happened !== 'success' && happened !== 'removed') {
            return;
        }
        const {failures = 0, timer} = runs.get(query) ?? {};
        clearTimeout(timer);
        runs.delete(query);
        if (happened === 'error' && isTemporary(query.state.error)) {
            // Spread out, so that the phones that one outage hit don't all come back at once.
            const wait = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * random(0.8, 1);
            runs.set(query, {failures: failures + 1, timer: setTimeout(() => retry(query), wait)});
        }
    });
}
