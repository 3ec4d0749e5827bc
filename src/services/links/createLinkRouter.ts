import {inviteLink, parseLink} from '@sevenish/contract';
import type {Platform} from '../../definitions/Platform';
import {targetOf, type LinkTarget} from '../../factories/linkTarget';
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

    async function show(target: LinkTarget | undefined) {
        if (target && !isRepeat(target)) {
            await navigator.showInTab(target.tab, target.destination);
        }
    }

    async function showHeld() {
        const code = heldInviteCode.take();
        const invite = targetOf(code ? inviteLink(code) : '', settings.serverUrl);
        const other = targetOf(heldLink.take() ?? '', settings.serverUrl);
        if (invite?.destination && other?.destination) {
            // In one tab, the second would take the place of the first.
            await show(other);
            await navigator.openModal(invite.destination, 'Close');
        } else {
            await show(invite ?? other);
        }
    }

    function follow(url: string) {
        const link = parseLink(url, settings.serverUrl);
        if (tabsShowing) {
            void show(targetOf(url, settings.serverUrl));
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
                void showHeld();
            }
        },
    };
}
