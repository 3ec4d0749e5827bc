import {inviteLink, parseLink} from '@sevenish/contract';
import type {Platform} from '../../definitions/Platform';
import {targetOf, type LinkTarget} from '../../factories/linkTarget';
import {createRepeatFilter} from '../../utils/repeats';
import {createHeldValue} from './heldValue';

// The link that launches the app can be delivered twice.
const REPEAT_WINDOW_MS = 1500;

/** Opens each link's screen. A link that arrives before the tabs show is held, through sign-up if necessary. */
export function createLinkRouter({navigator, links, settings}: Pick<Platform, 'navigator' | 'links' | 'settings'>) {
    const isRepeat = createRepeatFilter(REPEAT_WINDOW_MS);
    // An invite is held separately, so that a later link doesn't replace it.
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
            // Open the invite as a modal, since in a tab it would replace the other link's screen.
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
