import {debounce} from 'es-toolkit';
import {AccessibilityInfo} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {messageOf} from './api/errors';

const TOAST_MS = 4000;
export const BANNER_MS = 6000;

export interface Banner {
    title: string;
    body: string;
    /** Opening this link's screen dismisses the banner. */
    link?: string;
    onPress(): void;
}

/** A toast confirms, or reports a failure. A banner is a notification that came while the app was open. */
export function createNotices() {
    const store = createStore<{toast: string | null; banner: Banner | null}>(() => ({toast: null, banner: null}));
    const hideToastLater = debounce(() => store.setState({toast: null}), TOAST_MS);
    const inLine: Banner[] = [];
    let bannerTimer: ReturnType<typeof setTimeout> | undefined;

    function toast(text: string) {
        store.setState({toast: text});
        AccessibilityInfo.announceForAccessibility(text);
        hideToastLater();
    }

    function setBanner(banner: Banner | null) {
        clearTimeout(bannerTimer);
        store.setState({banner});
        if (banner) {
            AccessibilityInfo.announceForAccessibility(`${banner.title}: ${banner.body}`);
            bannerTimer = setTimeout(dismissBanner, BANNER_MS);
        }
    }

    function dismissBanner() {
        // A queued banner that was replaced stays in the queue, and shows again.
        if (store.getState().banner === inLine[0]) {
            inLine.shift();
        }
        setBanner(inLine[0] ?? null);
    }

    return {
        store,
        toast,
        toastError: (error: unknown) => toast(messageOf(error)),
        banner: (banner: Banner) => setBanner(banner),

        /** For an event that shows nowhere else. It waits for the banner that is showing, and doesn't replace it. */
        bannerInTurn(banner: Banner) {
            inLine.push(banner);
            if (!store.getState().banner) {
                setBanner(banner);
            }
        },

        dismissBanner,

        wipe() {
            inLine.length = 0;
            hideToastLater.cancel();
            clearTimeout(bannerTimer);
            store.setState({toast: null, banner: null});
        },
    };
}
