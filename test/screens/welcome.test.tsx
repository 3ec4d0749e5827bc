import {Refusal} from '@sevenish/contract';
import {screen} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';

test('offers only the providers that the server has', async () => {
    const describeService = () => ({providers: ['email'], operator: {name: 'Us', email: 'us@example.com'}});
    await startApp({signedOut: true, routes: {describeService}});
    await screen.findByRole('button', {name: 'Continue with e-mail'});
    expect(screen.getAllByRole('button')).toHaveLength(1);
});

test.each([
    ['Apple', 'apple'],
    ['Google', 'google'],
    ['e-mail', 'email'],
])('a known person who continues with %s reaches the tabs', async (name, provider) => {
    const app = await startApp({signedOut: true});
    await press(`Continue with ${name}`);
    expect(app.platform.signIn).toHaveBeenCalledWith(provider);
    expect(app.showsTabs()).toBe(true);
});

test('cancelling says nothing and sends nothing', async () => {
    const app = await startApp({signedOut: true, platform: {signIn: async () => null}});
    await press('Continue with Apple');
    await screen.findByRole('button', {name: 'Continue with Apple', busy: false});
    expect(screen.queryByRole('status')).toBeNull();
    expect(app.server.inputsOf('startSession')).toEqual([]);
});

test('shows the server’s refusal', async () => {
    const startSession = () => Promise.reject(new Refusal('SUSPENDED', 'This account is suspended.'));
    await startApp({signedOut: true, routes: {startSession}});
    await press('Continue with Google');
    expect(await screen.findByText('This account is suspended.')).toBeVisible();
});

test('hides a library’s own words for a failed sign-in', async () => {
    await startApp({signedOut: true, platform: {signIn: () => Promise.reject(new Error('OIDGeneralErrorDomain -5'))}});
    await press('Continue with Apple');
    expect(await screen.findByText(/Signing in didn’t finish/)).toBeVisible();
});

test('says that it is offline, and offers the providers once it is not', async () => {
    const first = await startApp({signedOut: true});
    await first.setOnline(false);
    const app = await first.restart();
    await screen.findByText('Connect to sign in.');
    await app.setOnline(true);
    await screen.findByRole('button', {name: 'Continue with Apple'});
    expect(screen.queryByText('Offline')).toBeNull();
});

test('opens the terms and the privacy page on the server', async () => {
    const app = await startApp({signedOut: true});
    await press('Terms', 'link');
    await press('Privacy', 'link');
    expect(app.platform.links.open.mock.calls).toEqual([
        ['https://sevenish.test/terms'],
        ['https://sevenish.test/privacy'],
    ]);
});

test('names whoever sent the invite that waits, after a restart too', async () => {
    const app = await startApp({signedOut: true, routes: {getInviter: () => ({firstName: 'Mara'})}});
    await app.receiveLink('https://sevenish.test/invite/K7M2QX9P');
    await screen.findByText('Mara invited you');
    await app.restart();
    expect(await screen.findByText('Mara invited you')).toBeVisible();
    expect(app.server.inputsOf('getInviter').at(-1)).toEqual({code: 'K7M2QX9P'});
});

test('an invite that no longer works is no obstacle to signing in', async () => {
    const getInviter = () => Promise.reject(new Refusal('NOT_FOUND', 'This invite link no longer works.'));
    const app = await startApp({signedOut: true, routes: {getInviter}});
    await app.receiveLink('sevenish://invite/K7M2QX9P');
    await screen.findByRole('button', {name: 'Continue with e-mail'});
    expect(screen.queryByText(/invite/)).toBeNull();
});
