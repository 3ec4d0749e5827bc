import {set24HourClock} from '@sevenish/contract';
import {Settings} from 'luxon';
import ScreenFrame from './components/frame/ScreenFrame';
import type {MountedProps, RegisteredScreen} from './definitions/Navigator';
import type {Platform} from './definitions/Platform';
import type {Route} from './definitions/routes';
import {SCREENS} from './screens';
import type {ScreenModule} from './screens/ScreenTable';
import {createServices, type Services} from './services/createServices';
import {followSession} from './services/navigation/roots';

function frame(services: Services, route: Route, {default: Screen, options}: ScreenModule<object>): RegisteredScreen {
    function Framed({componentId, params}: MountedProps) {
        return (
            <ScreenFrame services={services} componentId={componentId} needsUser={!route.startsWith('Auth/')}>
                <Screen {...params} />
            </ScreenFrame>
        );
    }
    return {Component: Framed, options};
}

async function restore({preferences, links, session}: Services) {
    await Promise.all([preferences.persist.rehydrate(), links.restore()]);
    await session.restore();
}

/** Starts the app on the platform that is handed in. */
export function launch(platform: Platform): Services {
    // The app's words are English, so its dates are too, whatever the phone's language.
    Settings.defaultLocale = 'en-US';
    // The setting can change only while the person is in another app.
    platform.foreground.watch(() => set24HourClock(platform.uses24HourClock()));
    const services = createServices(platform);
    for (const [route, load] of Object.entries(SCREENS) as [Route, () => ScreenModule<object>][]) {
        platform.navigator.register(route, () => frame(services, route, load()));
    }
    followSession(services);
    void restore(services);
    return services;
}
