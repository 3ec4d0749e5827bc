import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DateTime, Settings} from 'luxon';
import {POSITION} from '../app/platform';
import {fill, pick, press, startApp, toggle} from '../app/startApp';
import {storedText} from '../app/storedText';
import {ME, unsignedToken} from '../fakeRoutes/accounts';
import {areaRoutes} from '../fakeRoutes/areas';
import {RawReply} from '../fakeRoutes/fakeServer';

async function arriveAsSomeoneNew(platform = {}) {
    const app = await startApp({signedOut: true, routes: areaRoutes, platform});
    app.account.exists = false;
    await press('Continue with Apple');
    return app;
}

async function answer(name = 'Noor', birthDate = '1999-05-20') {
    await fill('Your name', name);
    await pick('Date of birth', birthDate);
    await press('I accept the terms of use', 'checkbox');
    await press('Create account');
}

afterEach(() => {
    Settings.defaultZone = 'system';
    Settings.now = () => Date.now();
});

test('asks for location only at its step, and leaves the home area off', async () => {
    const app = await arriveAsSomeoneNew();
    await answer('  Noor   Haddad ');
    await screen.findByText('Find places near you');
    expect(app.platform.locator.locate).not.toHaveBeenCalled();
    await press('Continue');
    expect(await screen.findByRole('switch', {name: 'Remember my home area'})).not.toBeChecked();
    await press('Start exploring');
    expect(app.showsTabs()).toBe(true);
    expect(app.platform.locator.locate).toHaveBeenCalledTimes(1);
    expect(app.account.user).toMatchObject({displayName: 'Noor Haddad', homeAreaConsent: false, homeAreaName: null});
});

test('consent offers the area that the person is in, without sending their position', async () => {
    const app = await arriveAsSomeoneNew();
    await answer();
    await press('Continue');
    await toggle('Remember my home area');
    await screen.findByRole('button', {name: 'Home area, Brooklyn'});
    await press('Start exploring');
    await waitFor(() => expect(app.showsTabs()).toBe(true));
    expect(app.account.user).toMatchObject({homeAreaConsent: true, homeAreaName: 'Brooklyn'});
    expect(JSON.stringify(app.server.calls)).not.toContain(String(POSITION.lat));
});

test('with location denied, a home area can still be chosen', async () => {
    const app = await arriveAsSomeoneNew({locator: {locate: async () => ({status: 'denied'})}});
    await answer();
    await press('Continue');
    await toggle('Remember my home area');
    await press('Home area, Not set');
    await press('Austin', 'radio');
    await screen.findByRole('button', {name: 'Home area, Austin'});
    await press('Start exploring');
    expect(app.showsTabs()).toBe(true);
    expect(app.account.user.homeAreaName).toBe('Austin');
});

test('the provider’s name is filled in', async () => {
    await arriveAsSomeoneNew({signIn: async () => unsignedToken({email: 'z@example.com', name: 'Zoë Łukasz'})});
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Zoë Łukasz');
});

test('someone under 13 is refused, and the phone keeps nothing', async () => {
    const app = await arriveAsSomeoneNew();
    await answer('Pip', DateTime.now().minus({years: 12}).toISODate());
    expect(await screen.findByText('You must be 13 or older')).toBeVisible();
    expect(await app.platform.secrets.read()).toBeNull();
    expect(await storedText()).not.toContain('Pip');
    await press('Back to the start');
    expect(app.shown().route).toBe('Auth/Welcome');
});

test.each(['Europe/Berlin', 'Pacific/Honolulu'])('a birth date picked in %s is sent as picked', async zone => {
    Settings.defaultZone = zone;
    const app = await arriveAsSomeoneNew();
    await pick('Date of birth', '2014-01-07');
    expect(screen.getByText('January 7, 2014')).toBeVisible();
    await answer('Noor', '2014-01-07');
    expect(app.server.inputsOf('startSession').at(-1)).toMatchObject({birthDate: '2014-01-07'});
});

test('each missing answer is named beside its field, and nothing is sent', async () => {
    const app = await arriveAsSomeoneNew();
    await press('Create account');
    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
        'Enter the name that your friends know you by.',
        'Choose your date of birth.',
        'Accept the terms to continue.',
    ]);
    expect(app.server.inputsOf('startSession')).toHaveLength(1);
});

test('a name that is too long is counted and kept, not cut', async () => {
    await arriveAsSomeoneNew();
    await answer('🍜'.repeat(41));
    expect(screen.getByText('41/40')).toBeVisible();
    expect(screen.getByText('Your name can be at most 40 characters.')).toBeVisible();
});

test('the answers outlast a lost connection and a refused field', async () => {
    const app = await arriveAsSomeoneNew();
    const {startSession} = app.server.routes;
    await app.setOnline(false);
    await answer();
    await screen.findByText(/can’t be reached/);
    await app.setOnline(true);
    app.server.routes.startSession = () => Promise.reject(Refusal.ofField('displayName', 'Choose another name.'));
    await press('Create account');
    await screen.findByText('Choose another name.');
    expect(screen.queryByText(/can’t be reached/)).toBeNull();
    app.server.routes.startSession = startSession;
    await press('Create account');
    await screen.findByText('Find places near you');
    expect(app.account.user).toMatchObject({displayName: 'Noor', birthDate: '1999-05-20'});
});

test('a sign-in that has run out leads back to Welcome, which says why', async () => {
    const app = await arriveAsSomeoneNew();
    app.server.routes.startSession = () => Promise.reject(new Refusal('UNAUTHENTICATED', 'This sign-in has expired.'));
    await answer();
    expect(await screen.findByText('This sign-in has expired.')).toBeVisible();
    expect(app.shown().route).toBe('Auth/Welcome');
});

test('cancelling asks before it drops what was typed', async () => {
    const app = await arriveAsSomeoneNew();
    await fill('Your name', 'Noor');
    await press('Cancel');
    await press('Keep editing');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor');
    await press('Cancel');
    await press('Discard');
    await waitFor(() => expect(app.shown().route).toBe('Auth/Welcome'));
});

test('an invite link is held until sign-up ends', async () => {
    const app = await arriveAsSomeoneNew();
    const showInTab = jest.spyOn(app.platform.navigator, 'showInTab').mockResolvedValue();
    await app.receiveLink('sevenish://invite/K7M2QX9P');
    await answer();
    await press('Continue');
    expect(showInTab).not.toHaveBeenCalled();
    await press('Start exploring');
    expect(showInTab.mock.calls).toEqual([['People', {route: 'People/Invite', params: {code: 'K7M2QX9P'}}]]);
});

test('the phone’s own date goes with the answers', async () => {
    Settings.defaultZone = 'America/Los_Angeles';
    Settings.now = () => Date.parse('2027-02-02T04:00:00Z');
    const app = await arriveAsSomeoneNew();
    await answer();
    expect(app.server.inputsOf('startSession').at(-1)).toMatchObject({today: '2027-02-01'});
});

test('a restart returns to the step that was reached, and to the tabs once all are done', async () => {
    let app = await arriveAsSomeoneNew();
    await answer();
    app = await app.restart();
    await screen.findByText('Find places near you');
    await press('Continue');
    await screen.findByText('Set a home area');
    app = await app.restart();
    await press('Start exploring');
    app = await app.restart();
    expect(app.showsTabs()).toBe(true);
});

test('an invite outlasts restarts and other links until sign-up ends, and is shown once', async () => {
    const getInvitation = () => ({inviter: {...ME, displayName: 'Mara Okafor'}, relation: 'none'});
    let app = await startApp({signedOut: true, routes: {...areaRoutes, getInvitation}});
    app.account.exists = false;
    await app.receiveLink('sevenish://invite/K7M2QX9P');
    await app.receiveLink('sevenish://people');
    app = await app.restart();
    await press('Continue with Apple');
    await answer();
    app = await app.restart();
    await press('Continue');
    await press('Start exploring');
    await screen.findByText('Mara Okafor');
    expect(app.server.inputsOf('getInvitation')).toEqual([{code: 'K7M2QX9P'}]);

    app = await app.restart();
    expect([app.showsTabs(), app.shown()?.route]).toEqual([true, undefined]);
});

test('the last steps follow a sign-up whose reply was lost before a restart, and come only once', async () => {
    let app = await arriveAsSomeoneNew();
    const {startSession} = app.server.routes;
    app.server.routes.startSession = jest.fn(startSession).mockImplementationOnce(input => {
        startSession(input);
        throw new RawReply({status: 504, text: ''});
    });
    await answer();
    await screen.findByText(/can’t be reached/);
    app = await app.restart();
    await press('Continue with Apple');
    await screen.findByText('Find places near you');
    await press('Continue');
    await press('Start exploring');

    await act(() => app.services.session.signOut());
    await press('Continue with Apple');
    await waitFor(() => expect(app.showsTabs()).toBe(true));
});
