import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, it} from 'node:test';
import {bodiesFor, connectAs} from '../../../test/chat';
import {addPerson} from '../../../test/people';
import {addPlace, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {countUnreadGuestThreads, listGuestThreads, readGuestThread, replyAsVenue} from './venueInbox';

const server = await startTestServer();
const {context} = server;
after(() => server.stop());

async function guestWrites() {
    const [owner, guest] = [await addPerson(server, 'Olga Owner'), await addPerson(server, 'Gus Guest')];
    const {id: restaurantId} = await addPlace(server, {name: 'Forno Nove', tier: 'premium', ownerUserId: owner.id});
    const {id: conversationId} = await guest.call('startConversation', {restaurantId});
    const phone = await connectAs(server, guest);
    await phone.say(conversationId, 'A table for eight?');
    const reply = (body, author = owner) =>
        replyAsVenue(context, author, {conversationId, clientId: randomUUID(), body});
    return {owner, guest, restaurantId, conversationId, phone, reply};
}

it('shows the venue a display name alone, and the guest the venue alone', async () => {
    const {owner, guest, restaurantId, conversationId, phone, reply} = await guestWrites();
    const inbox = await listGuestThreads(context, owner, {restaurantId});
    assert.deepEqual(
        inbox.items.map(row => [row.guestName, row.lastBody, row.unreadCount]),
        [['Gus Guest', 'A table for eight?', 1]],
    );
    assert.equal(await countUnreadGuestThreads(context, owner, restaurantId), 1);
    const thread = await readGuestThread(context, owner, {restaurantId, conversationId});
    assert.ok(!JSON.stringify([inbox, thread]).includes(guest.id));
    assert.equal(await countUnreadGuestThreads(context, owner, restaurantId), 0);

    await reply('Of course');
    const [frame] = await phone.waitFor('message');
    assert.deepEqual([frame.senderName, frame.senderRole, frame.senderId], ['Forno Nove', 'venue', restaurantId]);
    const seen = [
        phone.frames,
        await guest.call('listMessages', {id: conversationId}),
        await guest.call('listConversations'),
    ];
    assert.ok(!JSON.stringify(seen).includes(owner.id));
});

it('lets nobody but the owner read or reply', async () => {
    const {guest, restaurantId, conversationId, reply} = await guestWrites();
    const rival = await guestWrites();
    await assert.rejects(listGuestThreads(context, rival.owner, {restaurantId}), {code: 'FORBIDDEN'});
    await assert.rejects(readGuestThread(context, rival.owner, {restaurantId: rival.restaurantId, conversationId}), {
        code: 'NOT_FOUND',
    });
    await assert.rejects(reply('Come to ours', rival.owner), {code: 'NOT_FOUND'});
    await assert.rejects(reply('Free dinner for me', guest), {code: 'NOT_FOUND'});
});

it('hides threads below Premium, and deletes nothing', async () => {
    const {owner, guest, restaurantId, conversationId, phone, reply} = await guestWrites();
    await changePlace(server, restaurantId, {tier: 'basic'});
    assert.equal((await guest.refusal('startConversation', {restaurantId})).code, 'TIER_REQUIRED');
    assert.equal((await phone.say(conversationId, 'Hello?')).code, 'TIER_REQUIRED');
    assert.equal((await guest.call('getConversation', {id: conversationId})).state, 'closed');
    assert.deepEqual((await guest.call('listConversations')).items, []);
    await assert.rejects(listGuestThreads(context, owner, {restaurantId}), {code: 'TIER_REQUIRED'});
    await assert.rejects(reply('Hello'), {code: 'TIER_REQUIRED'});

    await changePlace(server, restaurantId, {tier: 'premium'});
    assert.equal((await guest.call('listConversations')).items[0].lastMessage.body, 'A table for eight?');
});

it('withholds the replies of a blocked venue without telling it', async () => {
    const {owner, guest, restaurantId, conversationId, reply} = await guestWrites();
    await guest.call('blockVenue', {restaurantId});
    assert.deepEqual(
        (await guest.call('listBlocks')).items.map(({kind, name}) => [kind, name]),
        [['venue', 'Forno Nove']],
    );
    await reply('Half price today');
    await guest.call('unblockVenue', {restaurantId});
    assert.deepEqual(await bodiesFor(guest, conversationId), ['A table for eight?']);
    assert.equal(
        (await readGuestThread(context, owner, {restaurantId, conversationId})).items[0].body,
        'Half price today',
    );
});

it('mails the owner once about messages that wait, and not about those that were read', async () => {
    const [waiting, read] = [await guestWrites(), await guestWrites()];
    await waiting.phone.say(waiting.conversationId, 'Or six?');
    await readGuestThread(context, read.owner, {restaurantId: read.restaurantId, conversationId: read.conversationId});
    await server.advance({minutes: 6});
    const subjectsFor = ({owner}) =>
        server.inbox.mails.filter(({to}) => to === owner.email).map(({subject}) => subject);
    assert.deepEqual([subjectsFor(waiting), subjectsFor(read)], [['A guest wrote to Forno Nove'], []]);
});
