import {debounce} from 'es-toolkit';
import {AccessibilityInfo} from 'react-native';
import {createStore} from 'zustand';
import {messageOf} from './api/errors';

const TOAST_MS = 4000;
const BANNER_MS = 6000;

export interface Banner {
    title: string;
    body: string;
    onPress(): void;
}

/** A toast confirms, or reports a failure. A banner is a notification that came while the app was open. */
export function createNotices() {
    const store = createStore<{toast: string | null; banner: Banner | null}>(() => ({toast: null, banner: null}));
    const hideToastLater = debounce(() => store.setState({toast: null}), TOAST_MS);
    const hideBannerLater = debounce(() => store.setState({banner: null}), BANNER_MS);

    function toast(text: string) {
        store.setState({toast: text});
        AccessibilityInfo.announceForAccessibility(text);
        hideToastLater();
    }

    return {
        store,
        toast,
        toastError: (error: unknown) => toast(messageOf(error)),

        banner(banner: Banner) {
            store.setState({banner});
            AccessibilityInfo.announceForAccessibility(`${banner.title}: ${banner.body}`);
            hideBannerLater();
        },

        dismissBanner: () => hideBannerLater.flush(),

        wipe() {
            hideToastLater.cancel();
            hideBannerLater.cancel();
            store.setState({toast: null, banner: null});
        },
    };
}
