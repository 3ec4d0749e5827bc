import {PAGE_SIZE, type RecentNotice} from '@sevenish/contract';
import {createStore} from 'zustand/vanilla';
import {invalidate, queryKey, reload} from '../api/keys';
import {apiQuery} from '../api/queries';
import type {Core} from '../createCore';

const UNSEEN = {unseen: true, limit: PAGE_SIZE.most};
const NONE: RecentNotice[] = [];

/** Tracks unseen notices. Those whose subject is on screen are reported as seen, so that they aren't mailed. */
export function createUnseenNotices(core: Core, linksOnScreen: readonly string[]) {
    const {platform, api, queries, socket, offlineCopies} = core;
    const store = createStore(() => ({items: NONE}));
    const reported = new Set<string>();
    let isInForeground = false;

    function markSeen(notices: RecentNotice[]) {
        const ids = notices.map(({id}) => id).filter(id => !reported.has(id));
        if (ids.length > 0) {
            ids.forEach(id => reported.add(id));
            api.call('markNoticesSeen', {ids}).then(
                () => reload(queries, queryKey('listNotices', UNSEEN)),
                // After a failure, the notices are reported again the next time that they show.
                () => ids.forEach(id => reported.delete(id)),
            );
        }
    }

    function markThoseOnScreen() {
        if (isInForeground) {
            markSeen(
                store.getState().items.filter(({link, shownAtLink}) => shownAtLink && linksOnScreen.includes(link)),
            );
        }
    }

    platform.foreground.watch(foreground => {
        isInForeground = foreground;
        markThoseOnScreen();
    });

    const readAgain = () => invalidate(queries, 'listNotices');
    socket.on('connected', readAgain);
    socket.on('notice', readAgain);
    // A request that is taken back takes its notice with it.
    socket.on('changed', ({subject}) => subject === 'friends' && readAgain());

    return {
        store,
        markSeen,
        markThoseOnScreen,

        start() {
            offlineCopies.keep(apiQuery(api, 'listNotices', UNSEEN), ({data}) => {
                store.setState({items: data?.items ?? NONE});
                markThoseOnScreen();
            });
        },

        wipe() {
            store.setState({items: NONE});
            reported.clear();
        },
    };
}
