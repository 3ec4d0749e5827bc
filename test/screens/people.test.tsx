import {randomUUID} from 'node:crypto';
import {Refusal, threadLink} from '@sevenish/contract';
import {act, screen, waitFor} from '@testing-library/react-native';
import {fill, press, startApp} from '../app/startApp';
import {aPerson, fakeChat, MY_INVITE} from '../fakeRoutes/chat';
import {fakeCrews} from '../fakeRoutes/crews';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

async function start(chat, {routes = {}, platform = {}, ...setup} = {}) {
    const app = await startApp({
        ...setup,
        routes: {...chat.routes, ...routes},
        platform: {openSocket: chat.sockets.openSocket, ...platform},
    });
    app.services.offlineCopies.load();
    return app;
}

const gone = (text: string) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('the People tab', () => {
    it('offers a retry after an error, and then says what to do when there is nobody', async () => {
        const chat = fakeChat();
        const listFriends = () => Promise.reject(new Refusal('RATE_LIMITED', 'Slow down.'));
        const app = await start(chat, {routes: {listFriends}});
        await app.push('People/List');
        await screen.findByText('Slow down.');
        app.server.routes.listFriends = chat.routes.listFriends;
        await press('Try again');
        await screen.findByText('Dinner’s better with company');
        await press(/^Share your invite link/);
        expect(app.platform.share.link).toHaveBeenCalledWith(expect.objectContaining({url: MY_INVITE.url}));
    });

    it('accepts, declines, blocks and cancels requests, and removes a friend', async () => {
        const chat = fakeChat();
        ['Ana', 'Ben', 'Cam'].forEach(name => chat.addRequest({direction: 'incoming', person: aPerson(name)}));
        chat.addRequest({email: 'dee@sevenish.test'});
        const app = await start(chat);
        await waitFor(() => expect(app.badges().People).toBe(3));
        await app.push('People/List');

        await press('Accept Ana');
        await screen.findByRole('button', {name: 'Message Ana'});
        await press('Decline Ben');
        await gone('Ben');
        await press('Cam, Wants to be friends');
        await press('Block');
        await screen.findByText('Block Cam?');
        await press('Block');
        await gone('Cam');
        await press('Cancel the request to dee@sevenish.test');
        await gone('dee@sevenish.test');
        expect(app.badges().People).toBe(0);

        await press('Options for Ana');
        await press('Remove friend');
        await press('Remove');
        await screen.findByText('Dinner’s better with company');
    });

    it('lists refused messages to send again or delete, even when their thread is gone', async () => {
        const chat = fakeChat();
        const mara = chat.addFriend('Mara');
        chat.refusedBodies.add('Hungry?');
        const app = await start(chat);
        await app.push('People/List');
        await act(async () => {
            app.services.chat.sendText(mara.conversationId, 'Hungry?');
            app.services.chat.sendText(randomUUID(), 'Still there?');
        });

        await press('Still there?, This conversation is no longer available.');
        await press('Delete');
        chat.refusedBodies.clear();
        await press('Hungry?, To Mara');
        await press('Try again');
        await waitFor(() => expect(app.services.session.unsent()).toBe(''));
        expect([mara.bodies(), screen.queryByText('Not sent')]).toEqual([['Hungry?'], null]);
    });

    it('previews and counts a message as it comes, with no request', async () => {
        const chat = fakeChat();
        const mara = chat.addFriend('Mara');
        mara.writes('Hungry?');
        const app = await start(chat);
        await app.push('People/List');
        await screen.findByRole('button', {name: /^Mara, 1 unread, Hungry\?/});

        app.server.calls.length = 0;
        await act(async () => mara.writes('I am'));
        await screen.findByRole('button', {name: /^Mara, 2 unread, I am/});
        expect([app.badges().People, app.server.calls]).toEqual([2, []]);
    });
});

describe('Add by e-mail', () => {
    it('offers the invite link for an unknown address, refuses a duplicate, and sends a tidied address', async () => {
        const chat = fakeChat();
        chat.addRequest({email: 'ben@sevenish.test'});
        const app = await start(chat);
        await app.push('People/List');
        await press('Add a friend');
        async function ask(address: string) {
            await fill('Your friend’s e-mail', address);
            await press('Send request');
        }

        await ask('sam@example.com');
        await press('Share your invite link');
        expect(app.platform.share.link).toHaveBeenCalledTimes(1);
        await ask('ben@sevenish.test');
        await screen.findByText('You’ve already sent them a request.');
        await gone('No account has that address');
        await ask(' Ana@Sevenish.TEST ');
        await screen.findByRole('button', {name: 'Cancel the request to ana@sevenish.test'});
    });
});

describe('notifications', () => {
    it('shows a banner on another screen, which opens the thread', async () => {
        const chat = fakeChat();
        const mara = chat.addFriend('Mara');
        const app = await start(chat);
        await app.openModal('People/AddFriend');
        await act(async () => mara.writes('Food tonight?'));
        await press(/Food tonight\?/);
        await waitFor(() =>
            expect(app.shown()).toEqual({route: 'People/Thread', params: {conversationId: mara.conversationId}}),
        );
    });

    it('shows only the badge when notifications are off', async () => {
        const chat = fakeChat();
        const mara = chat.addFriend('Mara');
        const app = await start(chat, {user: {notificationsOn: false}});
        await app.openModal('People/AddFriend');
        await act(async () => mara.writes('Food tonight?'));
        await waitFor(() => expect(app.badges().People).toBe(1));
        expect(screen.queryByText('Food tonight?')).toBeNull();
    });

    it('registers the phone for each person who signs in, hangs up in the background, and follows a tapped push', async () => {
        const chat = fakeChat();
        const {conversationId} = chat.addFriend('Mara');
        const push = {register: async () => 'this-phone', onMessage: jest.fn()};
        const app = await start(chat, {platform: {push}, user: {notificationsOn: false}});
        await act(() => app.services.session.signOut());
        await act(() => app.services.session.signIn('email'));
        expect(app.server.inputsOf('setPushToken')).toEqual(Array(2).fill({token: 'this-phone', platform: 'ios'}));

        expect(chat.sockets.count()).toBe(1);
        await act(async () => app.platform.foreground.set(false));
        expect(chat.sockets.count()).toBe(0);
        await act(async () => push.onMessage.mock.calls[0][0]({link: threadLink(conversationId), opened: true}));
        expect(app.shown()).toEqual({route: 'People/Thread', params: {conversationId}});
    });
});

it('sends a place to friends, and says so when one of those messages fails', async () => {
    const chat = fakeChat();
    const [ana, ben] = [chat.addFriend('Ana'), chat.addFriend('Ben')];
    const place = aPlace();
    const app = await start(chat, {routes: placeRoutes([place])});
    await app.openModal('People/SendPlace', {placeId: place.id});
    await press('Send to Ana');
    await screen.findByText('Sent');

    chat.refusedBodies.add(place.name);
    await press('Send to Ben');
    await screen.findByText('Message not sent');
    expect([ana.bodies(), ben.bodies()]).toEqual([[place.name], []]);
});

it('sends a place to a crew', async () => {
    const chat = fakeChat();
    const crews = fakeCrews(chat.friends);
    const crew = crews.add('Friday crew', [chat.addFriend('Ana').person]);
    const thread = chat.addGroup({id: crew.id, title: crew.name});
    const place = aPlace();
    const app = await start(chat, {routes: {...crews.routes, ...placeRoutes([place])}});
    await app.openModal('People/SendPlace', {placeId: place.id});
    await press('Send to Friday crew');
    await screen.findByText('Sent');
    expect(thread.bodies()).toEqual([place.name]);
});
