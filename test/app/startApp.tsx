import type {User} from '@sevenish/contract';
import {act, cleanupAsync, fireEvent, render, screen} from '@testing-library/react-native';
import type {Platform} from '../../src/definitions/Platform';
import type {Route, RouteParameters} from '../../src/definitions/routes';
import {launch} from '../../src/launch';
import {fakeAccounts} from '../fakeRoutes/accounts';
import {createFakeServer, type FakeRoutes} from '../fakeRoutes/fakeServer';
import {createTestNavigator} from './navigator';
import {createTestDevice} from './platform';

interface Setup {
    routes?: FakeRoutes;
    user?: Partial<User>;
    platform?: Partial<Platform>;
    /** Starts at Welcome. */
    signedOut?: boolean;
    /** Otherwise no tab is mounted, so a test needs only the routes of the screens that it opens. */
    opensFirstTab?: boolean;
}

const started = [];

afterEach(async () => {
    await cleanupAsync();
    for (const {services, platform, server} of started.splice(0)) {
        // These two stop every timer that a service holds.
        platform.foreground.set?.(false);
        await services.session.forget();
        expect(server.faults).toEqual([]);
    }
});

async function boot(setup: Setup, server, account) {
    const {navigator, Screens, back, ...navigation} = createTestNavigator(Boolean(setup.opensFirstTab));
    let running = true;
    const transport = request => (running ? server.transport(request) : new Promise(() => {}));
    const platform = {...createTestDevice(), navigator, transport, ...setup.platform};
    render(<Screens />);
    const services = await act(async () => launch(platform));

    const app = {
        ...navigation,
        services,
        platform,
        server,
        account,
        push: <R extends Route>(route: R, params?: RouteParameters[R]) =>
            act(() => navigator.push('', {route, params})),
        openModal: <R extends Route>(route: R, params?: RouteParameters[R]) =>
            act(() => navigator.openModal({route, params}, 'Cancel')),
        back: () => act(back),
        receiveLink: (url: string) => act(async () => platform.links.set(url)),

        setOnline: (online: boolean) =>
            act(async () => {
                server.reachable = online;
                platform.online.set(online);
            }),

        /** Launches a new app on the same storage, keychain, files and server. */
        async restart(changes: Partial<Platform> = {}) {
            await cleanupAsync();
            running = false;
            platform.foreground.set(false);
            platform.online.set(false);
            const kept = {secrets: platform.secrets, photos: platform.photos};
            return boot({...setup, platform: {...setup.platform, ...kept, ...changes}}, server, account);
        },
    };
    started.push(app);
    return app;
}

/** Launches the real app, with its real services, on a test platform and fake routes. */
export async function startApp(setup: Setup = {}) {
    const {account, routes, authenticate} = fakeAccounts(setup.user);
    const app = await boot(setup, createFakeServer({...routes, ...setup.routes}, authenticate), account);
    if (!setup.signedOut) {
        await act(() => app.services.session.signIn('email'));
    }
    return app;
}

export const pass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Waits for the control, presses it, and lets what follows at once happen. */
export async function press(name: string | RegExp, role = 'button') {
    const control = await screen.findByRole(role, {name});
    await act(async () => {
        fireEvent.press(control);
    });
}

export async function fill(label: string | RegExp, text: string) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
}

export async function toggle(name: string | RegExp) {
    const control = await screen.findByRole('switch', {name});
    await act(async () => {
        fireEvent(control, 'valueChange', !control.props.value);
    });
}

/** Picks YYYY-MM-DD or HH:mm in the date or time field of that label. */
export async function pick(label: string, value: string) {
    await press(new RegExp(`^${label}, `));
    await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), value));
}
