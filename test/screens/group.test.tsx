import {act, screen, waitFor} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {say} from '../app/withFriend';
import {fakeChat} from '../fakeRoutes/chat';

async function startWithGroup(prepare = _cast => {}) {
    const chat = fakeChat();
    const group = chat.addGroup({title: 'Friday dinner'});
    const cast = {group, mara: group.add('Mara Okafor'), sam: group.add('Sam', 'guest')};
    prepare(cast);
    const app = await startApp({routes: chat.routes, platform: {openSocket: chat.sockets.openSocket}});
    app.services.offlineCopies.load();
    await waitFor(() => expect(app.server.inputsOf('listConversations')).not.toEqual([]));
    const {threads} = app.services.chat;
    const kept = () =>
        app.services.queries.getQueryData(threads.tailQuery(group.id).queryKey)?.messages.map(({body}) => body);
    return {app, kept, ...cast};
}

async function openGroup(prepare) {
    const started = await startWithGroup(prepare);
    await started.app.push('People/Thread', {conversationId: started.group.id});
    await screen.findByPlaceholderText('Message the group');
    return started;
}

it('names each sender once for a run, and shows changes and quick replies as lines', async () => {
    const {group, mara} = await openGroup(cast => {
        cast.group.line('Alex moved it from 7 PM to 8 PM');
        cast.mara.writes('No bookings');
        cast.mara.writes('I’ll go early');
        cast.sam.writes('Cards only?');
    });
    await screen.findByRole('button', {name: 'Sam · guest: Cards only?'});
    await screen.findByText('Alex moved it from 7 PM to 8 PM');
    expect(screen.getAllByText('Mara')).toHaveLength(1);

    await act(async () => mara.writes('Running late'));
    await screen.findByText('Mara is running late');
    await say('On my way');
    await screen.findByText(/^\w+ is on the way$/);
    expect(group.bodies().at(-1)).toBe('On my way');
});

it('fetches once for a gap that a withheld message left, and reads on past it', async () => {
    const {app, group, mara} = await openGroup(cast => cast.mara.writes('One'));
    await waitFor(() => expect([group.readSeq(), app.services.queries.isFetching()]).toEqual([1, 0]));
    const fetches = app.server.inputsOf('listMessages').length;

    for (const [body, seq] of [
        ['Three', 3],
        ['Four', 4],
        ['Five', 5],
    ]) {
        await act(async () => mara.writes(body, {seq}));
        await waitFor(() => expect(group.readSeq()).toBe(seq));
    }
    expect(app.server.inputsOf('listMessages')).toHaveLength(fetches + 1);
});

it('blocks a guest from their message, and unblocks them from the menu', async () => {
    const {app, group, sam} = await openGroup(cast => cast.sam.writes('Rude'));
    await press('Sam · guest: Rude');
    await press('Block Sam');
    await press('Block');
    const block = [{id: group.id, guestId: sam.id}];
    await waitFor(() => expect(app.server.inputsOf('blockGroupGuest')).toEqual(block));

    await press('Options');
    await press('Report or block someone');
    await press(/^Sam.*Blocked/);
    await press('Unblock');
    await waitFor(() => expect(app.server.inputsOf('unblockGroupGuest')).toEqual(block));
});

it('raises a banner and the badge for a message, but not for a line or once muted', async () => {
    const {app, group, mara} = await startWithGroup();
    const {notices, api} = app.services;
    await act(async () => group.line('It’s decided'));
    expect(notices.store.getState().banner).toBeNull();

    await act(async () => mara.writes('Seven?'));
    expect(notices.store.getState().banner).toMatchObject({title: 'Friday dinner', body: 'Mara: Seven?'});
    await waitFor(() => expect(app.badges().People).toBe(1));

    notices.dismissBanner();
    await act(() => api.call('muteConversation', {id: group.id}));
    await act(async () => mara.writes('Eight?'));
    await waitFor(() => expect(app.badges().People).toBe(0));
    expect(notices.store.getState().banner).toBeNull();
});

it('keeps nothing of an erased guest, or of a group that it was removed from', async () => {
    const {group, sam, kept} = await startWithGroup(cast => [
        cast.sam.writes('From Sam'),
        cast.mara.writes('From Mara'),
    ]);
    await waitFor(() => expect(kept()).toEqual(['From Sam', 'From Mara']));
    await act(async () => sam.isErased());
    await waitFor(() => expect(kept()).toEqual(['From Mara']));
    await act(async () => group.removeMe());
    await waitFor(() => expect(kept()).toBeUndefined());
});
