import type {Platform} from '../../definitions/Platform';
import {targetOf, type LinkTarget} from '../../factories/linkTarget';
import {createRepeatFilter} from '../../utils/repeats';

// The link that launches the app can be delivered twice.
const REPEAT_WINDOW_MS = 1500;

/** Takes links to their screens. One that comes before the tabs are showing is held, through sign-up if need be. */
export function createLinkRouter({navigator, links, settings}: Pick<Platform, 'navigator' | 'links' | 'settings'>) {
    const isRepeat = createRepeatFilter(REPEAT_WINDOW_MS);
    let held: LinkTarget | undefined;
    let tabsShowing = false;

    function followHeld() {
        if (tabsShowing && held) {
            const target = held;
            held = undefined;
            if (!isRepeat(target)) {
                void navigator.showInTab(target.tab, target.destination);
            }
        }
    }

    function follow(url: string) {
        held = targetOf(url, settings.serverUrl) ?? held;
        followHeld();
    }

    links.watch(follow);

    return {
        follow,

        setTabsShowing(showing: boolean) {
            tabsShowing = showing;
            followHeld();
        },
    };
}
