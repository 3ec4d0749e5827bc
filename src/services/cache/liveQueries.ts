import type {EndpointName, LiveSubject} from '@sevenish/contract';
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {reload} from '../api/keys';
import type {SocketClient} from '../socket/socketClient';

/** The queries that a `changed` frame puts out of date, by how their keys start. */
const KEYS_BY_SUBJECT: Record<LiveSubject, [EndpointName?][]> = {
    friends: [
        ['listFriends'],
        ['listFriendRequests'],
        ['getInvitation'],
        ['getMyInvite'],
        ['getFriendStars'],
        ['getPlaceMemories'],
    ],
    // A plan names its crew.
    crews: [['listCrews'], ['getCrew'], ['listPlans'], ['getPlan']],
    conversations: [['listConversations'], ['getConversation']],
    plans: [['listPlans'], ['getPlan'], ['getPlanLink']],
    edits: [['listMyEdits'], ['getRestaurant']],
    posts: [['listHappening'], ['listComingPosts']],
    lists: [
        ['listLists'],
        ['getList'],
        ['listListPlaces'],
        ['listListNames'],
        ['getListPins'],
        ['getListedPlaces'],
        ['getMyStats'],
    ],
    // Every query, since a person can appear almost anywhere.
    blocks: [[]],
};

export async function reloadSubjects(queries: QueryClient, ...subjects: LiveSubject[]): Promise<void> {
    // A newer server may name a subject that this build doesn't know.
    const keys = subjects.flatMap(subject => KEYS_BY_SUBJECT[subject] ?? []);
    await Promise.all(uniqBy(keys, String).map(key => reload(queries, key)));
}

/** All that the People tab shows. */
export function reloadPeople(queries: QueryClient): Promise<void> {
    return reloadSubjects(queries, 'friends', 'conversations', 'crews', 'plans');
}

/** Reloads what the server says has changed and, on connecting, whatever may have changed while disconnected. */
export function reloadOnChanges(queries: QueryClient, socket: Pick<SocketClient, 'on'>): void {
    socket.on('changed', ({subject}) => reloadSubjects(queries, subject));
    socket.on('connected', () => reloadPeople(queries));

    // Lists are large, and a launch loads them anyway.
    let wasCutOff = false;
    socket.on('disconnected', () => (wasCutOff = true));
    socket.on('connected', () => wasCutOff && reloadSubjects(queries, 'lists'));
}

/** Applies an event to a cached answer. A stale answer stays stale. */
export function patch<T>(queries: QueryClient, queryKey: QueryKey, change: (data: T) => T): void {
    const state = queries.getQueryState<T>(queryKey);
    if (state?.data !== undefined) {
        queries.setQueryData(queryKey, change(state.data), {updatedAt: state.dataUpdatedAt});
    }
    if (state && (state.isInvalidated || state.fetchStatus !== 'idle')) {
        void reload(queries, queryKey);
    }
}
