import {QueryObserver} from '@tanstack/react-query';
import {noop, sumBy} from 'es-toolkit';
import type {Unsubscribe} from '../../definitions/System';
import {wholeList} from '../chat/wholeList';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

/** Counts unread messages and incoming requests on the People tab, before that tab was ever opened too. */
export function createPeopleBadge({platform: {navigator}, api, queries}: Core): SessionMember {
    let subscriptions: Unsubscribe[] = [];
    return {
        start() {
            const conversations = new QueryObserver(queries, wholeList(api, 'listConversations'));
            const requests = new QueryObserver(queries, wholeList(api, 'listFriendRequests'));
            function count() {
                const unread = sumBy(conversations.getCurrentResult().data ?? [], ({unreadCount}) => unreadCount);
                const incoming = requests.getCurrentResult().data?.filter(({direction}) => direction === 'incoming');
                navigator.setBadge('People', unread + (incoming?.length ?? 0));
            }
            // Kept current, so that the tab is whole if it is first opened offline.
            const friends = new QueryObserver(queries, wholeList(api, 'listFriends'));
            subscriptions = [conversations.subscribe(count), requests.subscribe(count), friends.subscribe(noop)];
        },

        wipe() {
            subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
            navigator.setBadge('People', 0);
        },
    };
}
