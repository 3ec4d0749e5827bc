import {directionsTo, mapSearchFor} from '@sevenish/contract';
import {Linking, Platform} from 'react-native';
import type {Navigator} from '../definitions/Navigator';
import type {Links} from '../definitions/System';

const openDirections: Links['openDirections'] = place => {
    const {apple, google, geo} = directionsTo(place);
    return Platform.OS === 'ios' ? Linking.openURL(apple) : Linking.openURL(google).catch(() => Linking.openURL(geo));
};

const lookUp: Links['lookUp'] = place => Linking.openURL(mapSearchFor(place)[Platform.OS === 'ios' ? 'apple' : 'geo']);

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
