import {PEOPLE_LINK, Refusal} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {press, startApp, toggle} from '../app/startApp';
import {fakeChat} from '../fakeRoutes/chat';
import {fakeNotifications} from '../fakeRoutes/notifications';

const GATEWAY = {register: async () => 'this-phone', onMessage: () => () => {}};

async function start({push, getsPushes = false} = {}) {
    const [chat, notifications] = [fakeChat(), fakeNotifications()];
    notifications.mail.getsPushes = getsPushes;
    const app = await startApp({
        routes: {...chat.routes, ...notifications.routes},
        platform: {openSocket: chat.sockets.openSocket, push},
    });
    app.services.offlineCopies.load();
    async function notify(fields) {
        const notice = notifications.add({link: PEOPLE_LINK, ...fields});
        await act(async () => chat.sockets.push({type: 'notice', ...notice}));
        return notice;
    }
    return {app, notify, mail: notifications.mail};
}

test('a notice is seen once its subject or the list has shown it, and the bell counts the rest', async () => {
    const {app, notify} = await start();
    const request = await notify({title: 'Zoe Park', body: 'Sent you a friend request'});
    const removal = await notify({title: 'Lunch', body: 'You’re no longer in this plan.', shownAtLink: false});
    await app.push('People/List');
    await screen.findByLabelText('Notifications, 1 new');
    expect([request.seen, removal.seen]).toEqual([true, false]);

    await press('Notifications, 1 new');
    await waitFor(() => expect(removal.seen).toBe(true));
    expect(screen.getByLabelText(/^New, Lunch, You’re no longer/)).toBeVisible();
    await press(/^Zoe Park, Sent you/);
    expect(await screen.findByLabelText('Notifications')).toBeVisible();
});

test('a subject counts as shown while any part shows it, and not while the app is in the background', async () => {
    const {app, notify} = await start();
    const {mute, unseen} = app.services.notifications;
    await app.push('People/List');
    mute(PEOPLE_LINK)();
    const first = await notify({title: 'Zoe Park', body: 'Sent you a friend request'});
    await waitFor(() => expect(first.seen).toBe(true));

    app.services.socket.keepOpenInBackground(true);
    await act(async () => app.platform.foreground.set(false));
    const second = await notify({title: 'Ravi Rao', body: 'Sent you a friend request'});
    await waitFor(() => expect(unseen.store.getState().items).toMatchObject([{id: second.id}]));
    expect(second.seen).toBe(false);
    await act(async () => app.platform.foreground.set(true));
    await waitFor(() => expect(second.seen).toBe(true));
});

test.each([
    ['no gateway', {}, /only while the app is open/, 'On'],
    ['a gateway, and no relay', {push: GATEWAY}, /only while the app is open/, 'On'],
    ['pushes on another phone', {getsPushes: true}, /only while the app is open/, 'Not needed'],
    ['a gateway and a relay', {push: GATEWAY, getsPushes: true}, /even while the app is closed/, 'Not needed'],
])('with %s, Settings says what reaches a closed app', async (_name, setup, promise, mail) => {
    const {app} = await start(setup);
    await app.push('Settings/List');
    await screen.findByLabelText(`E-mail me what I miss, ${mail}`);
    expect(screen.getByText(promise)).toBeVisible();
});

test('each kind of mail is turned off by itself, and a switch goes back if that fails', async () => {
    const {app, mail} = await start();
    await app.push('Settings/Mail');
    await toggle('Invitations');
    await waitFor(() => expect(mail).toMatchObject({invitations: false, outcomes: true, unread: true}));

    app.server.routes.updateMailSettings = () => Promise.reject(new Refusal('UNAVAILABLE', 'The server is busy.'));
    await toggle('Results and changes');
    await screen.findByText('The server is busy.');
    await waitFor(() => expect(screen.getByRole('switch', {name: 'Results and changes'})).toBeChecked());
});
