import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {persistQueryClient, type PersistedClient} from '@tanstack/react-query-persist-client';
import {isPlainObject, noop, orderBy} from 'es-toolkit';
import type {AppSettings} from '../../definitions/System';
import type {SessionMember} from '../session/members';

// Android reads at most 2 MB of one stored value, and a character can take three bytes.
export const MOST_STORED_CHARACTERS = 650_000;
const MOST_STORED_PAGES = 3;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function isPaged(data: unknown): data is InfiniteData<unknown> {
    return isPlainObject(data) && 'pageParams' in data;
}

function firstPages(data: unknown): unknown {
    return isPaged(data)
        ? {pages: data.pages.slice(0, MOST_STORED_PAGES), pageParams: data.pageParams.slice(0, MOST_STORED_PAGES)}
        : data;
}

/** The newest answers that fit. Each is stored as a stale success, so it shows at once and is then reloaded. */
function serialize(client: PersistedClient): string {
    let room = MOST_STORED_CHARACTERS;
    const queries = orderBy(client.clientState.queries, [query => query.state.dataUpdatedAt], ['desc'])
        .map(({state, ...query}) => ({
            ...query,
            state: {...state, data: firstPages(state.data), status: 'success', error: null, isInvalidated: true},
        }))
        .filter(query => {
            const size = JSON.stringify(query).length + 1;
            const fits = size <= room;
            room -= fits ? size : 0;
            return fits;
        });
    return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

/** Keeps the signed-in person's answers across restarts. A query opts out with `meta: {persist: false}`. */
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
