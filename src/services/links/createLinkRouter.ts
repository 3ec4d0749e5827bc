import {inviteLink, parseLink} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Platform} from '../../definitions/Platform';
import {targetOf, type LinkTarget} from '../../factories/linkTarget';
import {createRepeatFilter} from '../../utils/repeats';
import {createHeldInvite} from './heldInvite';

// The link that launches the app can be delivered twice.
const REPEAT_WINDOW_MS = 1500;

/** Takes links to their screens. One that comes before the tabs are showing is held, through sign-up if need be. */
export function createLinkRouter({navigator, links, settings}: Pick<Platform, 'navigator' | 'links' | 'settings'>) {
    const isRepeat = createRepeatFilter(REPEAT_WINDOW_MS);
    const invite = createHeldInvite();
    let held: LinkTarget | undefined;
    let tabsShowing = false;

    function followHeld() {
        if (!tabsShowing) {
            return;
        }
        const code = invite.take();
        const targets = compact([code && targetOf(inviteLink(code), settings.serverUrl), held]);
        held = undefined;
        for (const target of targets.filter(each => !isRepeat(each))) {
            void navigator.showInTab(target.tab, target.destination);
        }
    }

    function follow(url: string) {
        const link = parseLink(url, settings.serverUrl);
        if (link?.kind === 'invite' && !tabsShowing) {
            invite.hold(link.id);
        } else {
            held = targetOf(url, settings.serverUrl) ?? held;
        }
        followHeld();
    }

    links.watch(follow);

    return {
        follow,
        invite,

        setTabsShowing(showing: boolean) {
            tabsShowing = showing;
            followHeld();
        },
    };
}
