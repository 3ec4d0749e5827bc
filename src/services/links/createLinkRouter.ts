import {inviteLink, parseLink} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Platform} from '../../definitions/Platform';
import {targetOf} from '../../factories/linkTarget';
import {createRepeatFilter} from '../../utils/repeats';
import {createHeldValue} from './heldValue';

// The link that launches the app can be delivered twice.
const REPEAT_WINDOW_MS = 1500;

/** Takes links to their screens. One that comes before the tabs are showing is held, through sign-up if need be. */
export function createLinkRouter({navigator, links, settings}: Pick<Platform, 'navigator' | 'links' | 'settings'>) {
    const isRepeat = createRepeatFilter(REPEAT_WINDOW_MS);
    // Held apart, so that a later link doesn't cost a newcomer their first friend.
    const heldInviteCode = createHeldValue('invite');
    const heldLink = createHeldValue('link');
    let tabsShowing = false;

    function follow(url: string) {
        const link = parseLink(url, settings.serverUrl);
        if (tabsShowing) {
            const target = targetOf(url, settings.serverUrl);
            if (target && !isRepeat(target)) {
                void navigator.showInTab(target.tab, target.destination);
            }
        } else if (link?.kind === 'invite') {
            heldInviteCode.hold(link.id);
        } else if (link) {
            heldLink.hold(url);
        }
    }

    links.watch(follow);

    return {
        follow,
        heldInviteCode,
        heldLink,
        restore: () => Promise.all([heldInviteCode.restore(), heldLink.restore()]),

        setTabsShowing(showing: boolean) {
            tabsShowing = showing;
            if (showing) {
                const code = heldInviteCode.take();
                compact([code && inviteLink(code), heldLink.take()]).forEach(follow);
            }
        },
    };
}
