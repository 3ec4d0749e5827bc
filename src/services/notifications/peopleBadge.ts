import {sumBy} from 'es-toolkit';
import {awaitsViewer} from '../../entities/planWording';
import {apiQuery, COMING_PLANS, wholeList} from '../api/queries';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

/** Counts unread messages and unanswered requests and plans, even before the People tab is opened. */
export function createPeopleBadge({platform: {navigator}, api, offlineCopies}: Core): SessionMember {
    return {
        start() {
            const conversations = offlineCopies.keep(wholeList(api, 'listConversations'), count);
            const requests = offlineCopies.keep(wholeList(api, 'listFriendRequests'), count);
            const plans = offlineCopies.keep(apiQuery(api, 'listPlans', COMING_PLANS), count);
            function count() {
                const heard = conversations.getCurrentResult().data?.filter(({muted}) => !muted);
                const unread = sumBy(heard ?? [], ({unreadCount}) => unreadCount);
                const incoming = requests.getCurrentResult().data?.filter(({direction}) => direction === 'incoming');
                const unanswered = plans.getCurrentResult().data?.items.filter(awaitsViewer);
                navigator.setBadge('People', unread + (incoming?.length ?? 0) + (unanswered?.length ?? 0));
            }
            // Kept current, so that the tab is whole if it is first opened offline.
            offlineCopies.keep(wholeList(api, 'listFriends'));
            offlineCopies.keep(wholeList(api, 'listCrews'));
        },

        wipe: () => navigator.setBadge('People', 0),
    };
}
