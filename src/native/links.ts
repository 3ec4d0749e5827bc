import {Linking, Platform} from 'react-native';
import type {Navigator} from '../definitions/Navigator';
import type {Links} from '../definitions/System';

const openDirections: Links['openDirections'] = async ({lat, lng, name}) => {
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    if (Platform.OS === 'ios') {
        await Linking.openURL(`https://maps.apple.com/?daddr=${point}`);
        return;
    }
    // Brackets end the label, and encodeURIComponent leaves them.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(`google.navigation:q=${point}`).catch(() =>
        Linking.openURL(`geo:${point}?q=${point}(${label})`),
    );
};

export function createLinks(navigator: Pick<Navigator, 'onLaunch'>): Links {
    return {
        open: url => Linking.openURL(url),
        openDirections,
        openPhoneSettings: () => Linking.openSettings(),
        watch(listener) {
            let watching = true;
            const deliver = (url: string | null) => {
                if (watching && url) {
                    listener(url);
                }
            };
            const deliverInitial = () => Linking.getInitialURL().then(deliver);
            const subscription = Linking.addEventListener('url', ({url}) => deliver(url));
            deliverInitial();
            // JavaScript outlives Android's activity, and a link that starts a new activity raises no event.
            navigator.onLaunch(deliverInitial);
            return () => {
                watching = false;
                subscription.remove();
            };
        },
    };
}
