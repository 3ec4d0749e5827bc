import AsyncStorage from '@react-native-async-storage/async-storage';
import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {Image} from 'expo-image';
import {startApp} from '../../../test/app/startApp';
import {storedText} from '../../../test/app/storedText';
import {ACCESS_TOKEN_SECONDS, ME, unsignedToken} from '../../../test/fakeRoutes/accounts';
import {Unreachable} from '../api/errors';
import {toCredentials} from './credentials';

/** The account, or the error that asking for it ends in. */
const ask = app => act(() => app.services.api.call('getAccount').catch(error => error));

function advanceClock(seconds) {
    const later = Date.now() + seconds * 1000;
    return jest.spyOn(Date, 'now').mockReturnValue(later);
}

describe('refreshing', () => {
    const askTenTimes = app => Promise.all(range(10).map(() => app.services.api.call('getAccount')));

    test('ten requests at once on an expired token cause one refresh', async () => {
        const app = await startApp();
        app.account.accessTokens.clear();
        expect(await askTenTimes(app)).toEqual(Array(10).fill(ME));
        expect(app.server.inputsOf('refreshSession')).toHaveLength(1);
    });

    test('a token about to expire is refreshed before it is used', async () => {
        const app = await startApp();
        const clock = advanceClock(ACCESS_TOKEN_SECONDS - 30);
        await askTenTimes(app).finally(() => clock.mockRestore());
        expect(app.server.inputsOf('refreshSession')).toHaveLength(1);
        expect(app.server.inputsOf('getAccount')).toHaveLength(10);
    });

    test.each([-86_400, 86_400])('a server clock %d seconds from the phone’s changes nothing', skew => {
        const iat = Math.floor(Date.now() / 1000) + skew;
        const {refreshAt} = toCredentials({accessToken: unsignedToken({iat, exp: iat + 900}), refreshToken: 'r'});
        expect(Math.round((refreshAt - Date.now()) / 60_000)).toBe(14);
    });

    test('the rotated token is the one that a restart finds', async () => {
        const first = await startApp();
        first.account.accessTokens.clear();
        await ask(first);
        const app = await first.restart();
        app.account.accessTokens.clear();
        expect(await ask(app)).toEqual(ME);
    });

    test('a refresh that got no reply is repeated under its id, even after a restart', async () => {
        const first = await startApp();
        const {refreshSession} = first.server.routes;
        first.server.routes.refreshSession = () => new Promise(() => {});
        first.account.accessTokens.clear();
        void first.services.api.call('getAccount');
        await waitFor(() => expect(first.server.inputsOf('refreshSession')).toHaveLength(1));

        first.server.routes.refreshSession = refreshSession;
        const app = await first.restart();
        await ask(app);
        app.account.accessTokens.clear();
        await ask(app);
        const [lost, repeated, next] = app.server.inputsOf('refreshSession');
        expect(repeated).toEqual(lost);
        expect(next.attemptId).not.toBe(lost.attemptId);
    });

    test('a refused refresh leads to Welcome', async () => {
        const app = await startApp();
        app.account.accessTokens.clear();
        app.account.refreshTokens.clear();
        await ask(app);
        await screen.findByText('You’ve been signed out. Sign in again to carry on.');
        expect(await app.platform.secrets.read()).toBeNull();
    });

    test('a second 401 leads to Welcome, with no second refresh', async () => {
        const app = await startApp({routes: {getAccount: () => Promise.reject(new Refusal('UNAUTHENTICATED', 'No.'))}});
        await ask(app);
        await screen.findByText(/You’ve been signed out/);
        expect(app.server.inputsOf('refreshSession')).toHaveLength(1);
    });

    test.each(['INTERNAL', 'UNAVAILABLE', 'RATE_LIMITED'])('a refresh that meets %s signs nobody out', async code => {
        const app = await startApp();
        const {refreshSession} = app.server.routes;
        app.server.routes.refreshSession = () => Promise.reject(new Refusal(code, 'Not now.'));
        app.account.accessTokens.clear();
        expect(await ask(app)).toMatchObject({code});
        app.server.routes.refreshSession = refreshSession;
        expect(await ask(app)).toEqual(ME);
    });
});

describe('launching', () => {
    test('with the server out of reach, the tabs open and the session lasts', async () => {
        const first = await startApp();
        first.account.accessTokens.clear();
        await first.setOnline(false);
        const app = await first.restart();
        expect(await ask(app)).toBeInstanceOf(Unreachable);
        expect(app.showsTabs()).toBe(true);
        await app.setOnline(true);
        expect(await ask(app)).toEqual(ME);
    });

    test('after a reinstall, the keychain that iOS kept is wiped', async () => {
        const first = await startApp();
        await AsyncStorage.clear();
        const app = await first.restart();
        expect(app.shown().route).toBe('Auth/Welcome');
        expect(await app.platform.secrets.read()).toBeNull();
    });

    test.each(['{"version":', 'null', '{"version":99,"value":{}}'])(
        'a keychain holding %s leads to Welcome',
        async text => {
            const first = await startApp();
            await first.platform.secrets.write(text);
            expect((await first.restart()).shown().route).toBe('Auth/Welcome');
        },
    );
});

describe('signing out', () => {
    test('leaves nothing of the person, even when a service fails or writes late', async () => {
        const app = await startApp({signedOut: true});
        const {session, queries} = app.services;
        let draft;
        session.join({wipe: () => Promise.reject(new Error('The disk is full.'))});
        session.join({
            start({storage}) {
                draft = storage.value('draft', 1);
            },
        });
        await act(() => session.signIn('email'));
        await draft.write('A secret');
        queries.setQueryData(['diary'], 'Another secret');
        await waitFor(async () => expect(await storedText()).toContain('Another secret'));
        Image.clearDiskCache.mockClear();

        await act(session.signOut);
        await draft.write('A late secret');
        expect(await storedText()).not.toMatch(new RegExp(`secret|${ME.id}`));
        expect(queries.getQueryData(['diary'])).toBeUndefined();
        expect(await app.platform.secrets.read()).toBeNull();
        expect(Image.clearDiskCache).toHaveBeenCalled();
        expect(app.account.accessTokens.size).toBe(0);
    });

    test('works offline, and the server hears of it later, though the token has expired by then', async () => {
        const first = await startApp();
        await first.setOnline(false);
        await act(first.services.session.signOut);
        expect(await first.platform.secrets.read()).not.toContain(ME.email);
        first.account.accessTokens.clear();

        const app = await first.restart();
        expect(app.shown().route).toBe('Auth/Welcome');
        await app.setOnline(true);
        await waitFor(async () => expect(await app.platform.secrets.read()).toBeNull());
        expect(app.server.inputsOf('refreshSession')).toHaveLength(1);
        expect(app.account.accessTokens.size).toBe(0);
    });

    test('an answer that comes afterwards never reaches the next session', async () => {
        let answer;
        const app = await startApp({routes: {getAccount: () => new Promise(resolve => (answer = resolve))}});
        const late = app.services.api.call('getAccount').catch(error => error);
        await act(app.services.session.signOut);
        await act(() => app.services.session.signIn('email'));
        answer(ME);
        expect(await late).toMatchObject({code: 'UNAUTHENTICATED'});
        expect(app.showsTabs()).toBe(true);
    });
});
