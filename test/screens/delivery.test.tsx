import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {ScrollView} from 'react-native';
import {fill, pass, press} from '../app/startApp';
import {openThread, say, startWithFriend} from '../app/withFriend';
import {ME} from '../fakeRoutes/accounts';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

// What FlashList's test set-up measures.
const ROW_HEIGHT = 100;
const LIST_HEIGHT = 900;

async function scrollDownTo(row: number) {
    const nativeEvent = {
        contentOffset: {x: 0, y: row * ROW_HEIGHT - LIST_HEIGHT},
        contentSize: {width: 400, height: 10_000},
        layoutMeasurement: {width: 400, height: LIST_HEIGHT},
    };
    await act(async () => fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {nativeEvent}));
    await pass(1000);
}

describe('Read', () => {
    it('waits until a message has been in view, and a button tells of those below', async () => {
        const {app, mara} = await openThread(friend => range(40).forEach(turn => friend.writes(`Message ${turn}`)));
        await waitFor(() => expect(mara.readSeq()).toBe(40));
        await scrollDownTo(20);
        await act(async () => ['One', 'Two'].forEach(body => mara.writes(body)));
        await pass(5000);
        expect([mara.readSeq(), app.badges().People]).toEqual([40, 2]);
        await screen.findByRole('button', {name: '2 new messages'});

        await scrollDownTo(41);
        expect(mara.readSeq()).toBe(41);
        await screen.findByRole('button', {name: '1 new message'});
        await scrollDownTo(42);
        expect([mara.readSeq(), app.badges().People, screen.queryByText(/new message/)]).toEqual([42, 0, null]);
    });

    it.each([false, true])('reaches the server after reading offline (restarted: %s)', async restarts => {
        const {app, mara} = await openThread(friend => friend.writes('Hungry?'));
        await waitFor(() => expect(mara.readSeq()).toBe(1));
        await app.back();
        await app.setOnline(false);
        mara.writes('Booked for seven');
        await app.setOnline(true);
        await pass(2000);

        await app.setOnline(false);
        await app.push('People/Thread', {conversationId: mara.conversationId});
        await screen.findByText('Booked for seven');
        await waitFor(() => expect(app.badges().People).toBe(0));
        await app.back();
        mara.writes('Not seen yet');

        const later = restarts ? await app.restart() : app;
        later.services.offlineCopies.load();
        await later.setOnline(true);
        await waitFor(() => expect([mara.readSeq(), later.badges().People]).toEqual([2, 1]));
    });
});

describe('a new message', () => {
    async function writeBehindTwoFailures() {
        const {chat, mara} = await openThread();
        const {carry} = chat.sockets;
        chat.sockets.carry = () => {};
        await say('1');
        await say('2');
        await pass(60_000);
        expect(screen.getAllByText('Not sent — tap to retry')).toHaveLength(2);
        chat.sockets.carry = carry;
        await say('3');
        await pass(60_000);
        expect(mara.bodies()).toEqual([]);
        return mara;
    }

    it('waits behind those that are not sent, and follows them on a retry', async () => {
        const mara = await writeBehindTwoFailures();
        expect(screen.getByLabelText(/^You: 3, Waiting for an earlier message/)).toBeOnTheScreen();
        await press(/^You: 2, Not sent/);
        await waitFor(() => expect(mara.bodies()).toEqual(['1', '2', '3']));
    });

    it('goes once they are deleted', async () => {
        const mara = await writeBehindTwoFailures();
        for (const body of ['1', '2']) {
            fireEvent(await screen.findByRole('button', {name: new RegExp(`^You: ${body}`)}), 'longPress');
            await press('Delete');
        }
        await waitFor(() => expect(mara.bodies()).toEqual(['3']));
    });

    it('can’t be one zero-width space', async () => {
        await openThread();
        await fill('Message', '\u200B');
        expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
    });

    it('shows in People while it waits offline', async () => {
        const {app, mara} = await openThread();
        await app.setOnline(false);
        await say('On my way');
        await app.push('People/List');
        await screen.findByRole('heading', {name: 'Waiting to send'});
        expect(screen.getByRole('button', {name: 'On my way, To Mara Okafor'})).toBeOnTheScreen();

        await app.setOnline(true);
        await screen.findByRole('button', {name: /^Mara Okafor, You: On my way/});
        expect([screen.queryByText('Waiting to send'), mara.bodies()]).toEqual([null, ['On my way']]);
    });
});

it('calls a place Sent only once the server has it', async () => {
    const {app, chat, mara} = await startWithFriend();
    const place = aPlace();
    Object.assign(app.server.routes, placeRoutes([place]));
    await app.openModal('People/SendPlace', {placeId: place.id});
    const [{carry}, underWay] = [chat.sockets, []];
    chat.sockets.carry = arrive => underWay.push(arrive);
    await press('Send to Mara Okafor');
    await screen.findByText('Sending');

    chat.refusedBodies.add(place.name);
    chat.sockets.carry = carry;
    await act(async () => underWay.forEach(carry));
    await screen.findByText('Not sent. This place is not listed.');
    expect(screen.queryByText('Sent')).toBeNull();

    chat.refusedBodies.clear();
    await press('Try again to send to Mara Okafor');
    await screen.findByText('Sent');
    expect(mara.bodies()).toEqual([place.name]);
});

describe('when a friend deletes their account', () => {
    const talk = friend => {
        friend.writes('My address');
        friend.writes('My recipe', {senderId: ME.id});
        friend.writes('My number');
    };

    async function expectOwnMessagesAlone() {
        await screen.findByText('This account was deleted. Your own messages stay.');
        await screen.findByText('My recipe');
        await waitFor(() => expect(screen.queryAllByText(/My (address|number)/)).toHaveLength(0));
        expect([screen.queryByLabelText('Message'), screen.queryByLabelText('Options')]).toEqual([null, null]);
    }

    it('their messages leave the open thread', async () => {
        const {mara} = await openThread(talk);
        await screen.findByText('My number');
        await act(async () => mara.leaves());
        await expectOwnMessagesAlone();
    });

    it('they leave the phone’s copy too, though it was offline at the time', async () => {
        const {app, mara} = await startWithFriend(talk);
        await pass(1000);
        await app.setOnline(false);
        mara.leaves();
        await app.setOnline(true);
        await pass(1000);
        await app.setOnline(false);
        await app.push('People/Thread', {conversationId: mara.conversationId});
        await expectOwnMessagesAlone();
    });
});

it('writes to a place’s new owner in a new thread', async () => {
    const {app, chat, mara} = await startWithFriend(friend => friend.writes('Hello', {senderId: ME.id}));
    const party = {kind: 'venue', id: aPlace().id, name: 'Night Owl Noodles', photoUrl: null};
    const thread = {...chat.routes.getConversation({id: mara.conversationId}), kind: 'venue', party};
    const ended = {...thread, state: 'closed', partyLeft: true};
    const {conversationId: id} = chat.addFriend('Unused');
    app.server.routes.listConversations = () => ({items: [ended], nextCursor: null});
    app.server.routes.startConversation = () => ({...thread, id});
    await act(async () => chat.sockets.push({type: 'changed', subject: 'conversations'}));
    await app.push('People/List');
    await screen.findByText('Chat closed · You: Hello');
    expect(await act(() => app.services.chat.conversations.start(party))).toBe(id);
});
