import {MS_PER_DAY} from '@sevenish/contract';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import {persistQueryClient, type PersistedClient} from '@tanstack/react-query-persist-client';
import {isPlainObject, noop, orderBy} from 'es-toolkit';
import type {AppSettings} from '../../definitions/System';
import type {SessionMember} from '../session/members';

// Android reads at most 2 MB of one stored value, and a character can take three bytes.
export const MOST_STORED_CHARACTERS = 650_000;
const ENDPOINT_SHARE = MOST_STORED_CHARACTERS / 4;
export const MOST_STORED_PAGES = 4;
const MAX_AGE_MS = 14 * MS_PER_DAY;

function isPaged(data: unknown): data is InfiniteData<unknown> {
    return isPlainObject(data) && 'pageParams' in data;
}

function firstPages(data: unknown): unknown {
    return isPaged(data)
        ? {pages: data.pages.slice(0, MOST_STORED_PAGES), pageParams: data.pageParams.slice(0, MOST_STORED_PAGES)}
        : data;
}

/** An endpoint gets no more room once it has had its share, so a run of map searches can't push out everything else. */
function thoseThatFit<T extends {queryKey: QueryKey}>(queries: T[]): T[] {
    const asked = new Map<unknown, number>();
    let room = MOST_STORED_CHARACTERS;
    return queries.filter(query => {
        const [endpoint] = query.queryKey;
        const askedSoFar = asked.get(endpoint) ?? 0;
        const size = askedSoFar < ENDPOINT_SHARE ? JSON.stringify(query).length : Infinity;
        asked.set(endpoint, askedSoFar + size);
        const fits = size <= room;
        room -= fits ? size : 0;
        return fits;
    });
}

/** Each answer is stored as a stale success, so it shows at once and is then reloaded. */
function serialize(client: PersistedClient): string {
    const inTurn = orderBy(
        client.clientState.queries,
        [({meta}) => Boolean(meta?.storeFirst), ({state}) => state.dataUpdatedAt],
        ['desc', 'desc'],
    );
    const answers = inTurn.map(({state, ...query}) => ({
        ...query,
        state: {...state, data: firstPages(state.data), status: 'success', error: null, isInvalidated: true},
    }));
    return JSON.stringify({...client, clientState: {queries: thoseThatFit(answers), mutations: []}});
}

/**
 * Keeps the signed-in person's newest answers across restarts. A query opts out with `meta: {persist: false}`, and goes
 * before newer ones with `meta: {storeFirst: true}`.
 */
export function persistCache(queries: QueryClient, {version, build}: AppSettings): SessionMember {
    let stop = noop;
    return {
        async start({storage}) {
            const [unsubscribe, restored] = persistQueryClient({
                queryClient: queries,
                persister: createAsyncStoragePersister({storage, key: 'cache', serialize}),
                maxAge: MAX_AGE_MS,
                // Another build may expect other fields.
                buster: `${version}+${build}`,
                dehydrateOptions: {
                    shouldDehydrateQuery: ({state, meta}) => state.data !== undefined && meta?.persist !== false,
                },
            });
            stop = unsubscribe;
            // The persister discards a cache that it cannot read.
            await restored.catch(noop);
        },

        wipe() {
            stop();
            queries.clear();
        },
    };
}
