import {Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DownloadFailed} from '../../src/services/api/errors';
import {fill, press, startApp, toggle} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {onePage} from '../fakeRoutes/fakeServer';

const BUSY = new Refusal('UNAVAILABLE', 'The server is busy.');

async function openSettings({routes, ...setup} = {}) {
    const app = await startApp({...setup, routes: {...areaRoutes, ...routes}});
    await app.push('Settings/List');
    return app;
}

const switchNamed = name => screen.getByRole('switch', {name});

describe('location', () => {
    test('turned off, the position is never asked for, even after a restart', async () => {
        const first = await openSettings();
        await toggle('Use my location');
        const app = await first.restart();
        await app.push('Settings/List');
        expect(switchNamed('Use my location')).not.toBeChecked();
        await app.push('Settings/HomeArea');
        await screen.findByRole('radio', {name: 'Brooklyn'});
        expect(app.platform.locator.locate).not.toHaveBeenCalled();
    });

    test('denied by the phone, it leads to the phone’s settings', async () => {
        const app = await openSettings({platform: {locator: {locate: async () => ({status: 'denied'})}}});
        await act(app.services.location.locate);
        await press('Phone settings');
        expect(app.platform.links.openPhoneSettings).toHaveBeenCalled();
    });
});

describe('the home area', () => {
    test('is chosen after consent, and erased with it', async () => {
        const app = await openSettings();
        await toggle('Remember my home area');
        await press('Home area, Not set');
        await press('Austin', 'radio');
        await screen.findByRole('button', {name: 'Home area, Austin'});
        expect(app.account.user.homeAreaName).toBe('Austin');
        await toggle('Remember my home area');
        await waitFor(() => expect(screen.queryByText('Austin')).toBeNull());
        expect(app.account.user).toMatchObject({homeAreaConsent: false, homeAreaName: null});
    });

    test('the picker puts the present area first, and searches', async () => {
        const app = await openSettings();
        await app.push('Settings/HomeArea');
        await screen.findByText('Where you are now');
        expect(screen.getByRole('radio', {name: 'Brooklyn'})).toHaveTextContent(/Where you are now/);
        await fill('Search cities', 'atlantis');
        expect(await screen.findByText('No area by that name')).toBeVisible();
    });
});

test('a switch moves before the server answers, and back when it refuses', async () => {
    let refuse;
    await openSettings({routes: {updateAccount: () => new Promise((_, reject) => (refuse = reject))}});
    await toggle('Notifications');
    await waitFor(() => expect(switchNamed('Notifications')).not.toBeChecked());
    await act(async () => refuse(BUSY));
    await waitFor(() => expect(switchNamed('Notifications')).toBeChecked());
    expect(screen.getByText('The server is busy.')).toBeVisible();
});

test('a changed setting is still shown after a restart with no network', async () => {
    const first = await openSettings();
    await toggle('Notifications');
    await waitFor(async () => expect(await first.platform.secrets.read()).toContain('"notificationsOn":false'));
    await first.setOnline(false);
    const app = await first.restart();
    await app.push('Settings/List');
    await screen.findByText('Offline');
    expect(switchNamed('Notifications')).not.toBeChecked();
});

test('people and places are unblocked, after a failed load is retried', async () => {
    let blocked = [
        {kind: 'person', id: '00000000-0000-4000-8000-0000000000b1', name: 'Rex', photoUrl: null},
        {kind: 'venue', id: '00000000-0000-4000-8000-0000000000b2', name: 'Spam Shack', photoUrl: null},
    ];
    const unblock = id => {
        blocked = blocked.filter(party => party.id !== id);
    };
    const app = await openSettings({
        routes: {unblockPerson: ({userId}) => unblock(userId), unblockVenue: ({restaurantId}) => unblock(restaurantId)},
    });
    app.server.routes.listBlocks = () => Promise.reject(new Refusal('RATE_LIMITED', 'Slow down.'));
    await press('Blocked people and venues');
    await screen.findByText('This didn’t load');
    app.server.routes.listBlocks = () => onePage(blocked);
    await press('Try again');
    for (const name of ['Rex', 'Spam Shack']) {
        await press(`Unblock ${name}`);
        await press('Yes, unblock');
        await screen.findByText(`${name} is unblocked.`);
    }
    expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
});

describe('the export', () => {
    test('goes to the share sheet with a token that works', async () => {
        const app = await openSettings();
        app.account.accessTokens.clear();
        await press(/^Export my data/);
        const [accessToken] = app.account.accessTokens;
        expect(app.platform.share.download).toHaveBeenCalledWith({
            url: 'https://sevenish.test/me/export',
            headers: {Authorization: `Bearer ${accessToken}`},
            name: expect.stringMatching(/^sevenish-\d{4}-\d\d-\d\d\.zip$/),
            type: 'application/zip',
        });
    });

    test('says when it can’t be made', async () => {
        const app = await openSettings();
        await app.setOnline(false);
        await press(/^Export my data/);
        expect(await screen.findByText(/can’t be reached/)).toBeVisible();
    });

    test.each([
        [429, /under way, or you have made several this hour/],
        [503, /The server couldn’t make your export/],
        [undefined, /Check your connection and this phone’s free space/],
    ])('names the cause when the download fails with the status %s', async (status, cause) => {
        const app = await openSettings();
        app.platform.share.download.mockRejectedValue(new DownloadFailed(status));
        await press(/^Export my data/);
        expect(await screen.findByText(cause)).toBeVisible();
    });
});

describe('deleting the account', () => {
    test('asks first, then ends at Welcome with an empty keychain', async () => {
        const app = await openSettings();
        await press('Delete account');
        await press('Delete my account');
        await press('Cancel');
        expect(app.account.exists).toBe(true);
        await press('Delete my account');
        await press('Delete for good');
        await screen.findByText('Your account has been deleted.');
        expect(app.account.exists).toBe(false);
        expect(await app.platform.secrets.read()).toBeNull();
    });

    test('leaves the person signed in when it fails', async () => {
        const app = await openSettings({routes: {deleteAccount: () => Promise.reject(BUSY)}});
        await press('Delete account');
        await press('Delete my account');
        await press('Delete for good');
        await screen.findByText('The server is busy.');
        expect(app.showsTabs()).toBe(true);
    });
});

test('signing out warns of what is unsent, and deletes an export’s copy', async () => {
    const app = await openSettings();
    app.services.session.join({unsent: () => '2 messages'});
    app.services.session.join({unsent: () => '1 photo'});
    await press('Sign out');
    expect(screen.getByText(/2 messages and 1 photo still to send/)).toBeVisible();
    await press('Cancel');
    expect(app.showsTabs()).toBe(true);
    await press('Sign out');
    await press('Sign out anyway');
    await screen.findByRole('button', {name: 'Continue with e-mail'});
    expect(app.platform.share.deleteCopies).toHaveBeenCalledTimes(1);
});

test('About gives the version, and opens the contact, terms and privacy', async () => {
    const app = await openSettings();
    await press('About Sevenish');
    expect(screen.getByText('Version 1.2.3 (45)')).toBeVisible();
    for (const row of [/^Contact Supper Club Ltd/, 'Terms of use', 'Privacy policy']) {
        await press(row);
    }
    expect(app.platform.links.open.mock.calls.flat()).toEqual([
        'mailto:hello@example.com',
        'https://sevenish.test/terms',
        'https://sevenish.test/privacy',
    ]);
});

test('About leads to the licences, each with its copyright line and its text', async () => {
    await openSettings();
    await press('About Sevenish');
    await press(/^Open-source licences/);
    await press('Figtree, OFL-1.1');
    expect(screen.getByText(/^Copyright .* The Figtree Project Authors/)).toBeVisible();
    expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeVisible();
});
