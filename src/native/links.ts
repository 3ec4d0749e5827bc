import type {Point} from '@sevenish/contract';
import {Linking, Platform} from 'react-native';
import type {Navigator} from '../definitions/Navigator';
import type {Links} from '../definitions/System';

const pointOf = ({lat, lng}: Point) => `${lat.toFixed(6)},${lng.toFixed(6)}`;
// In a geo: link brackets mark a label, and encodeURIComponent leaves them.
const inLink = (name: string) => encodeURIComponent(name.replace(/[()]/g, ''));

const openDirections: Links['openDirections'] = async place => {
    const point = pointOf(place);
    if (Platform.OS === 'ios') {
        await Linking.openURL(`https://maps.apple.com/?daddr=${point}`);
        return;
    }
    await Linking.openURL(`google.navigation:q=${point}`).catch(() =>
        Linking.openURL(`geo:${point}?q=${point}(${inLink(place.name)})`),
    );
};

const lookUp: Links['lookUp'] = place =>
    Linking.openURL(
        Platform.OS === 'ios'
            ? `https://maps.apple.com/?q=${inLink(place.name)}&sll=${pointOf(place)}`
            : `geo:${pointOf(place)}?q=${inLink(place.name)}`,
    );

export function createLinks(navigator: Pick<Navigator, 'onLaunch'>): Links {
    return {
        open: url => Linking.openURL(url),
        openDirections,
        lookUp,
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
