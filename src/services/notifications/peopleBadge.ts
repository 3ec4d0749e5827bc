import {QueryObserver} from '@tanstack/react-query';
import {noop, sumBy} from 'es-toolkit';
import type {Unsubscribe} from '../../definitions/System';
import {awaitsViewer} from '../../entities/planWording';
import {apiQuery} from '../api/useApiQuery';
import {wholeList} from '../chat/wholeList';
import type {Core} from '../createCore';
import {COMING_PLANS} from '../plans/useComingPlans';
import type {SessionMember} from '../session/members';

/** Counts unread messages, and requests and plans that await an answer, before the People tab was ever opened too. */
export function createPeopleBadge({platform: {navigator}, api, queries}: Core): SessionMember {
    let subscriptions: Unsubscribe[] = [];
    return {
        start() {
            const conversations = new QueryObserver(queries, wholeList(api, 'listConversations'));
            const requests = new QueryObserver(queries, wholeList(api, 'listFriendRequests'));
            const plans = new QueryObserver(queries, apiQuery(api, 'listPlans', COMING_PLANS));
            function count() {
                const unread = sumBy(conversations.getCurrentResult().data ?? [], ({unreadCount}) => unreadCount);
                const incoming = requests.getCurrentResult().data?.filter(({direction}) => direction === 'incoming');
                const unanswered = plans.getCurrentResult().data?.items.filter(awaitsViewer);
                navigator.setBadge('People', unread + (incoming?.length ?? 0) + (unanswered?.length ?? 0));
            }
            // Kept current, so that the tab is whole if it is first opened offline.
            const friends = new QueryObserver(queries, wholeList(api, 'listFriends'));
            subscriptions = [
                conversations.subscribe(count),
                requests.subscribe(count),
                plans.subscribe(count),
                friends.subscribe(noop),
            ];
        },

        wipe() {
            subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
            navigator.setBadge('People', 0);
        },
    };
}
