import {Refusal} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import * as clipboard from 'expo-clipboard';
import * as bubble from '../../src/components/chat/Bubble';
import {fill, press} from '../app/startApp';
import {openThread, say, startWithFriend} from '../app/withFriend';
import {ME} from '../fakeRoutes/accounts';
import {aCard} from '../fakeRoutes/places';

afterEach(() => jest.restoreAllMocks());

it('sends, shows the read state, and marks a live reply as read', async () => {
    const {app, chat, mara} = await openThread();
    await screen.findByText('Say hello');
    await say('  Sevenish?  ');
    await screen.findByLabelText('You: Sevenish?, Sent');
    await act(async () => chat.sockets.push({type: 'receipt', conversationId: mara.conversationId, readSeq: 1}));
    await screen.findByLabelText('You: Sevenish?, Read');

    await act(async () => mara.writes('Yes!'));
    await screen.findByRole('button', {name: 'Mara Okafor: Yes!'});
    await waitFor(() =>
        expect(app.server.inputsOf('markConversationRead')).toEqual([{id: mara.conversationId, seq: 2}]),
    );
    expect(app.services.notices.store.getState().banner).toBeNull();
    expect(screen.getAllByText(/^Today /)).toHaveLength(1);
});

it('sends three messages that were queued offline before a restart, unprompted, in order and once', async () => {
    const {app, mara} = await openThread();
    await app.setOnline(false);
    for (const text of ['One', 'Two', 'Three']) {
        await say(text);
    }
    expect(screen.getAllByText('Waiting to send')).toHaveLength(3);
    expect(app.services.session.unsent()).toBe('3 messages');

    const restarted = await app.restart();
    expect(mara.bodies()).toEqual([]);
    await restarted.setOnline(true);
    await waitFor(() => expect(restarted.services.session.unsent()).toBe(''));
    expect(mara.bodies()).toEqual(['One', 'Two', 'Three']);
});

it('shows a message that came while offline, and one that came just after', async () => {
    const {app, mara} = await openThread(friend => friend.writes('Before'));
    await screen.findByText('Before');
    await app.setOnline(false);
    mara.writes('During');
    await app.setOnline(true);
    await act(async () => mara.writes('After'));
    expect(await screen.findByText('During')).toBeOnTheScreen();
    expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('sends a message that was still waiting for a socket when the phone was locked, and then hangs up', async () => {
    const {app, chat, mara} = await openThread();
    const handshakes = [];
    chat.sockets.shakeHands = arrive => handshakes.push(arrive);
    await app.setOnline(false);
    await app.setOnline(true);
    await waitFor(() => expect(handshakes).toHaveLength(1));
    await say('Five minutes');
    await act(async () => app.platform.foreground.set(false));
    await act(async () => handshakes[0]());
    await waitFor(() => expect(app.services.session.unsent()).toBe(''));
    expect(mara.bodies()).toEqual(['Five minutes']);

    await act(async () => mara.writes('For a push to announce'));
    expect(screen.queryByText('For a push to announce')).toBeNull();
});

it('shows offline what came before the thread was ever opened, and takes its banner away', async () => {
    const {app, mara} = await startWithFriend(friend => friend.writes('Booked for seven'));
    await waitFor(() => expect(app.server.inputsOf('listMessages')).not.toEqual([]));
    await act(async () => mara.writes('It’s under Okafor'));
    await waitFor(() => expect(app.services.notices.store.getState().banner).not.toBeNull());
    await app.setOnline(false);
    await app.push('People/Thread', {conversationId: mara.conversationId});
    expect(await screen.findByLabelText('Mara Okafor: Booked for seven')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mara Okafor: It’s under Okafor')).toBeOnTheScreen();
    expect(app.services.notices.store.getState().banner).toBeNull();
});

it('queues the very first message to a friend offline', async () => {
    const {app, mara} = await startWithFriend();
    await app.push('People/List');
    await screen.findByText('Mara Okafor');
    await app.setOnline(false);
    await press('Message Mara Okafor');
    await screen.findByText('Say hello');
    await say('Sevenish?');
    await app.setOnline(true);
    await waitFor(() => expect(mara.bodies()).toEqual(['Sevenish?']));
});

it('copies a message, opens its link, and takes back one that waits offline', async () => {
    const copied = jest.spyOn(clipboard, 'setStringAsync').mockResolvedValue(true);
    const {app, mara} = await openThread(friend => friend.writes('See nightowl.com/menu.'));
    await press(/^Mara Okafor: See/);
    await press('Open nightowl.com');
    await waitFor(() => expect(app.platform.links.open).toHaveBeenCalledWith('https://nightowl.com/menu'));

    await say('12 Alder St');
    await press('You: 12 Alder St, Sent');
    expect(screen.queryByText('Report this message')).toBeNull();
    await press('Copy');
    await waitFor(() => expect(copied).toHaveBeenCalledWith('12 Alder St'));

    await app.setOnline(false);
    await say('Never mind');
    await press(/^You: Never mind/);
    await press('Delete');
    await waitFor(() => expect(app.services.session.unsent()).toBe(''));
    await app.setOnline(true);
    expect(mara.bodies()).toHaveLength(2);
});

it('shows what the person wrote on another phone as their own', async () => {
    const {app, mara} = await openThread();
    await act(async () => mara.writes('From my tablet', {senderId: ME.id}));
    await screen.findByLabelText('You: From my tablet, Sent');
    expect(app.badges().People).toBe(0);
});

it('says why a message was refused, and lets it be retried or deleted', async () => {
    const {chat, mara} = await openThread();
    chat.refusedBodies.add('Retried').add('Deleted');
    for (const text of ['Retried', 'Deleted', 'Fine']) {
        await say(text);
    }
    chat.refusedBodies.delete('Retried');
    await press('You: Retried, Not sent — tap for options, This place is not listed.');
    await press('Try again');
    await press(/^You: Deleted, Not sent/);
    await press('Delete');
    await waitFor(() => expect(screen.queryByText('Deleted')).toBeNull());
    expect(mara.bodies()).toEqual(['Retried', 'Fine']);
});

it('says that a thread is gone, and offers no retry', async () => {
    const {app, mara} = await startWithFriend();
    app.server.routes.getConversation = () => Promise.reject(new Refusal('NOT_FOUND', 'It’s gone.'));
    await app.push('People/Thread', {conversationId: mara.conversationId});
    await screen.findByText('It’s gone.');
    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

it('keeps text that is too long, and a draft when the thread is left', async () => {
    const {app, mara} = await openThread();
    await fill('Message', '🍜'.repeat(2001));
    expect(screen.getByText('1 over the limit')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();

    await fill('Message', '🍜'.repeat(2000));
    await app.back();
    await app.push('People/Thread', {conversationId: mara.conversationId});
    await press('Send');
    expect(mara.bodies()).toEqual(['🍜'.repeat(2000)]);
});

it('opens a thread of 10,000 messages at its end, and renders no row while typing', async () => {
    const renders = jest.spyOn(bubble, 'default');
    const {app} = await openThread(friend => range(10_000).forEach(turn => friend.writes(`Message ${turn}`)));
    await waitFor(() => expect(app.badges().People).toBe(0));
    await screen.findAllByText(/^Message 99\d\d$/);
    expect(renders).toHaveBeenCalled();

    renders.mockClear();
    ['S', 'Se', 'Sev'].forEach(text => fireEvent.changeText(screen.getByLabelText('Message'), text));
    expect(screen.getByDisplayValue('Sev')).toBeOnTheScreen();
    expect(renders).not.toHaveBeenCalled();
});

it('opens a place that was sent, and reports a single message', async () => {
    const place = aCard();
    const {app, mara} = await openThread(friend => friend.writes(place.name, {place}));
    await press(/^Night Owl Noodles/);
    expect(app.shown()).toEqual({route: 'Places/Show', params: {placeId: place.id}});
    await app.back();

    const {id} = await act(async () => mara.writes('Rude'));
    await press('Mara Okafor: Rude');
    await press('Report this message');
    await waitFor(() => expect(app.shown().params).toEqual({targetType: 'message', targetId: id}));
});

it('takes a removed message’s text off the screen', async () => {
    const {chat, mara} = await openThread();
    const message = await act(async () => mara.writes('Rude'));
    await screen.findByText('Rude');
    await act(async () => chat.sockets.push({type: 'revised', ...Object.assign(message, {body: '', removed: true})}));
    await screen.findByText('This message was removed');
    expect(screen.queryByText('Rude')).toBeNull();
});

it('blocks from the menu after asking, and unblocks where the composer was', async () => {
    const {app, mara} = await openThread();
    await press('Options');
    await press('Block');
    await screen.findByText('Block Mara Okafor?');
    await press('Block');
    await screen.findByText('You blocked Mara Okafor');
    expect(screen.queryByLabelText('Message')).toBeNull();

    await press('Unblock');
    await screen.findByLabelText('Message');
    expect(app.server.inputsOf('unblockPerson')).toEqual([{userId: mara.person.id}]);
});

it('says that a block ends the friendship, and offers to report one of their messages', async () => {
    const {app, mara} = await startWithFriend(friend => friend.writes('Hello'));
    await app.push('People/List');
    const {id} = await act(async () => mara.writes('Rude'));
    await act(async () => mara.writes('Stop', {senderId: ME.id}));
    await press('Options for Mara Okafor');
    await press('Block');
    await screen.findByText(/Any friendship between you ends/);
    await press(/^Block and report a message/);
    await screen.findByRole('button', {name: /^Hello, Today/});
    expect(app.server.inputsOf('blockPerson')).toEqual([{userId: mara.person.id}]);
    expect(screen.queryByRole('button', {name: /^Stop/})).toBeNull();

    await press(/^Rude, Today/);
    await waitFor(() => expect(app.shown().params).toEqual({targetType: 'message', targetId: id}));
});

describe('someone who is already blocked', () => {
    async function openTheirMenu() {
        const {app, chat} = await startWithFriend();
        const rex = chat.addFriend('Rex');
        chat.routes.blockPerson({userId: rex.person.id});
        await app.push('Settings/Blocked');
        await press('Options for Rex');
        return {app, rex};
    }

    it('can have a message reported, and stays blocked', async () => {
        const {app, rex} = await openTheirMenu();
        const {id} = await act(async () => rex.writes('Rude'));
        await press('Report a message');
        await press(/^Rude, Today/);
        await waitFor(() => expect(app.shown().params).toEqual({targetType: 'message', targetId: id}));
        expect(app.server.inputsOf('unblockPerson')).toEqual([]);
    });

    it('is said to have sent none, if the two never had a thread', async () => {
        const {app} = await openTheirMenu();
        app.server.routes.startConversation = () => Promise.reject(new Refusal('NOT_FRIENDS', 'Only with a friend.'));
        await press('Report a message');
        expect(await screen.findByText('You have no recent messages from Rex.')).toBeVisible();
    });
});
