import {checksumOfLists, type ListSummary} from '@sevenish/contract';
import {isEqual, noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import {listIdsByPlace, type ListedIds} from '../../entities/listChanges';
import {pagedKey, queryKey} from '../api/keys';
import {apiQuery, pagedQuery} from '../api/queries';
import {MOST_STORED_PAGES} from '../cache/persistCache';
import type {Core} from '../createCore';
import type {StoredValue} from '../session/userStorage';
import {plainList} from './listCache';

const FRESH_MS = 10 * 60_000;
const IDS_KEY = queryKey('getListedPlaces');
const NO_IDS: ListedIds = {lists: []};

/** Holds ready for offline use: the lists, the newest of Saved places, and which lists each place was put in. */
export function keepLists({api, queries, offlineCopies, session}: Core) {
    const store = createStore(() => ({listIdsOf: new Map<string, string[]>()}));
    let savedWhenLoaded: ListSummary | undefined;

    async function loadIds({signal}: {signal: AbortSignal}): Promise<ListedIds> {
        const held = queries.getQueryData(IDS_KEY) ?? NO_IDS;
        const reply = await api.call('getListedPlaces', {checksum: checksumOfLists(held.lists)}, {signal});
        return reply.unchanged ? held : reply;
    }

    /** Ten thousand ids would crowd the other answers out of the stored cache, so they are stored apart. */
    async function keepIds(stored: StoredValue<ListedIds>) {
        const query = {queryKey: IDS_KEY, queryFn: loadIds, staleTime: FRESH_MS, meta: {persist: false}};
        let known: ListedIds | undefined;
        const observer = offlineCopies.keep(query, ({data}) => {
            if (data && data !== known) {
                known = data;
                store.setState({listIdsOf: listIdsByPlace(data)});
                stored.write(data).catch(noop);
            }
        });
        const earlier = (await stored.read()) ?? NO_IDS;
        if (!known && observer.hasListeners()) {
            // Setting `known` first stops the observer from writing the value back.
            known = earlier;
            store.setState({listIdsOf: listIdsByPlace(earlier)});
            queries.setQueryData(IDS_KEY, earlier, {updatedAt: 0});
        }
    }

    /** A change to any list marks them all as stale, so this checks the list's own summary and age instead. */
    function loadSavedAhead(userId: string, lists: ListSummary[]) {
        const saved = lists.find(({id}) => id === userId);
        const query = pagedQuery(api, 'listListPlaces', plainList(userId));
        const copy = queries.getQueryCache().find(query);
        const isCurrent = copy && isEqual(saved, savedWhenLoaded) && Date.now() - copy.state.dataUpdatedAt < FRESH_MS;
        if (!isCurrent && !copy?.isActive()) {
            savedWhenLoaded = saved;
            void queries.prefetchInfiniteQuery({...query, pages: MOST_STORED_PAGES, staleTime: FRESH_MS});
        }
    }

    session.join({
        start({userId, storage}) {
            queries.setQueryDefaults(pagedKey('listListPlaces', plainList(userId)), {meta: {storeFirst: true}});
            offlineCopies.keep(apiQuery(api, 'listLists', {}), ({data, isEnabled, isSuccess, isFetching}) => {
                if (isEnabled && isSuccess && !isFetching) {
                    loadSavedAhead(userId, data.items);
                }
            });
            return keepIds(storage.value('listedPlaces', 1));
        },
        wipe: () => store.setState({listIdsOf: new Map()}),
    });

    return store;
}
