import 'expo';
import './largeText';
import {createRoot} from 'react-dom/client';
import {launch} from '../../src/launch';
import {device} from './device';
import {useLayout, visibleScreen} from './navigator/layout';
import Phone from './Phone';
import {browserPlatform} from './platform';
import {tapPush} from './push';
import {openInApp} from './system';
import {keepStorageToThisTab} from './tabStorage';

keepStorageToThisTab();

let preparedToken: string | undefined;
const {session} = launch({
    ...browserPlatform,
    signIn: async provider => preparedToken ?? browserPlatform.signIn(provider),
});
const restored = new Promise<void>(resolve => session.store.subscribe(({stage}) => stage !== 'restoring' && resolve()));

const visibleId = () => visibleScreen(useLayout.getState())?.id ?? '';

window.phone = {
    device,
    async signInWith(idToken) {
        await restored;
        await session.signOut();
        preparedToken = idToken;
        await session.signIn('email').finally(() => (preparedToken = undefined));
    },
    openLink: openInApp,
    tapPush,
    push: destination => browserPlatform.navigator.push(visibleId(), destination),
    close: () => browserPlatform.navigator.close(visibleId()),
};
createRoot(document.getElementById('root') as HTMLElement).render(<Phone />);
