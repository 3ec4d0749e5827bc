import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, it} from 'node:test';
import {DELETION_DAYS} from '@sevenish/contract';
import {bodiesFor, connectAs} from '../../../../test/chat';
import {eventually} from '../../../../test/eventually';
import {sectionsOf} from '../../../../test/exports';
import {addPerson, MODERATOR} from '../../../../test/people';
import {addPlace, changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {removeOwner} from '../../claims/ownerRemovalService';
import {announceChange} from '../../notifications/noticeService';
import {chatData} from '../personalData';
import {
    countUnreadGuestThreads,
    listGuestThreads,
    readGuestThread,
    replyAsPlace,
    setGuestBlocked,
} from './inboxService';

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
        replyAsPlace(context, author, {conversationId, clientId: randomUUID(), body});
    const setBlocked = blocked => setGuestBlocked(context, owner, {restaurantId, conversationId, blocked});
    const read = async () =>
        (await readGuestThread(context, owner, {restaurantId, conversationId})).items.map(({body}) => body).reverse();
    return {owner, guest, restaurantId, conversationId, phone, reply, setBlocked, read};
}

/** Frames keep the order of their commits, so once a marker has arrived, no earlier one is still on its way. */
async function framesSoFar({guest, phone}) {
    await announceChange(server.db, [guest.id], 'plans');
    await eventually(() => phone.frames.at(-1)?.subject === 'plans');
    return phone.frames.splice(0).slice(0, -1);
}

const subjectsFor = ({owner}) => server.inbox.mails.filter(({to}) => to === owner.email).map(({subject}) => subject);
const exportOf = person => sectionsOf(chatData, context, person.id);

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

it('sends no receipt to a guest who has blocked the venue', async () => {
    const [blocking, listening] = [await guestWrites(), await guestWrites()];
    await blocking.guest.call('blockVenue', {restaurantId: blocking.restaurantId});
    async function framesOnReading(thread) {
        await framesSoFar(thread);
        await thread.read();
        return (await framesSoFar(thread)).map(({type}) => type);
    }
    assert.deepEqual([await framesOnReading(blocking), await framesOnReading(listening)], [[], ['receipt']]);
});

it('mails the owner once about messages that wait, and not about those that were read', async () => {
    const [waiting, read] = [await guestWrites(), await guestWrites()];
    await waiting.phone.say(waiting.conversationId, 'Or six?');
    await readGuestThread(context, read.owner, {restaurantId: read.restaurantId, conversationId: read.conversationId});
    await server.advance({minutes: 6});
    assert.deepEqual([subjectsFor(waiting), subjectsFor(read)], [['A guest wrote to Forno Nove'], []]);
});

/** All that a guest can observe while the owner stays away and later reads, with ids and times made alike. */
async function guestsView(blocked) {
    const thread = await guestWrites();
    const {guest, restaurantId, conversationId: id, phone, setBlocked, read} = thread;
    const look = async () => [
        await framesSoFar(thread),
        await guest.call('listBlocks'),
        await guest.call('listConversations'),
        await guest.call('startConversation', {restaurantId}),
        await guest.call('listMessages', {id}),
        await exportOf(guest),
    ];
    await setBlocked(blocked);
    const seen = [await look()];
    await phone.say(id, 'Are you there?');
    seen.push(await look());
    await setBlocked(false);
    await phone.say(id, 'One more try');
    await read();
    seen.push(await look());
    return JSON.stringify(seen, null, 1)
        .replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, 'id')
        .replace(/\d{4}-[\d:.T-]+Z/g, 'time');
}

it('looks to a blocked guest exactly like a venue that hasn’t read their messages', async () => {
    assert.equal(await guestsView(true), await guestsView(false));
});

it('gives the owner no count, mail or reordering from a blocked guest, and no message even after an unblock', async () => {
    const thread = await guestWrites();
    const {owner, restaurantId, conversationId, phone, setBlocked, read, reply} = thread;
    const list = async blocked => (await listGuestThreads(context, owner, {restaurantId, blocked})).items;
    await read();
    await server.advance({seconds: 1});
    const regular = await addPerson(server, 'Rita Regular');
    const {id} = await regular.call('startConversation', {restaurantId});
    await (await connectAs(server, regular)).say(id, 'Is the patio open?');
    await readGuestThread(context, owner, {restaurantId, conversationId: id});
    const [newer, older] = await list(false);

    await setBlocked(true);
    await server.advance({seconds: 1});
    assert.equal((await phone.say(conversationId, 'During')).type, 'ack');
    await assert.rejects(reply('Go away'), {message: 'Unblock them to send a message.'});
    assert.deepEqual([await list(false), await list(true)], [[newer], [older]]);

    await setBlocked(false);
    await server.advance({minutes: 6});
    assert.deepEqual([await list(false), await list(true)], [[newer, older], []]);
    assert.deepEqual([await countUnreadGuestThreads(context, owner, restaurantId), subjectsFor(thread)], [0, []]);
    await phone.say(conversationId, 'After');
    assert.deepEqual(await read(), ['A table for eight?', 'After']);
});

it('neither counts nor mails what was unread when its guest was blocked', async () => {
    const thread = await guestWrites();
    const {owner, restaurantId, setBlocked} = thread;
    const count = () => countUnreadGuestThreads(context, owner, restaurantId);
    await setBlocked(true);
    await server.advance({minutes: 6});
    const [listed] = (await listGuestThreads(context, owner, {restaurantId, blocked: true})).items;
    assert.deepEqual([await count(), listed.unreadCount, subjectsFor(thread)], [0, 0, []]);
    await setBlocked(false);
    assert.equal(await count(), 1);
});

it('lets the owner report what reached the venue, and nobody else', async () => {
    const {owner, guest, conversationId, phone, setBlocked} = await guestWrites();
    const rival = await guestWrites();
    const report = ({id}) => ({targetType: 'message', targetId: id, reason: 'offensive'});
    const insult = await phone.say(conversationId, 'You fools');
    await setBlocked(true);
    const withheld = await phone.say(conversationId, 'You utter fools');

    const {id} = await owner.call('sendReport', report(insult));
    const {copyText, authorId} = await server.db('reports').where({id}).first();
    assert.deepEqual([copyText, authorId], ['You fools', guest.id]);
    assert.equal((await owner.refusal('sendReport', report(withheld))).status, 404);
    assert.equal((await rival.owner.refusal('sendReport', report(insult))).status, 404);
});

it('exports an owner’s replies and blocks, and none of them for the next owner', async () => {
    const {owner, restaurantId, reply, setBlocked} = await guestWrites();
    async function exported(person) {
        const {venueReplies, blockedGuests} = await exportOf(person);
        return [
            venueReplies.map(({guest, body}) => [guest, body]),
            blockedGuests.map(({guest, place}) => [guest, place]),
        ];
    }
    const [replies, blocks] = [[['Gus Guest', 'We are full']], [['Gus Guest', 'Forno Nove']]];
    await reply('We are full');
    await setBlocked(true);
    assert.deepEqual(await exported(owner), [replies, blocks]);

    const buyer = await addPerson(server);
    await removeOwner(context, MODERATOR, restaurantId, owner.id);
    await changePlace(server, restaurantId, {ownerUserId: buyer.id, tier: 'premium'});
    assert.deepEqual(await exported(owner), [replies, []]);
    await assert.rejects(setBlocked(false), {code: 'FORBIDDEN'});
    assert.deepEqual(await exported(buyer), [[], []]);
});

for (const leaver of ['guest', 'owner']) {
    it(`keeps no trace of a deleted ${leaver} in a block or a report`, async () => {
        const thread = await guestWrites();
        const {owner, restaurantId, conversationId, phone, setBlocked} = thread;
        const {id} = await phone.say(conversationId, 'You fools');
        await owner.call('sendReport', {targetType: 'message', targetId: id, reason: 'offensive'});
        await setBlocked(true);
        await thread[leaver].call('deleteAccount');
        const blocks = await server.db('conversations').where({restaurantId}).whereNotNull('guestBlockedAt');
        assert.deepEqual(blocks, []);
        await server.advance({days: DELETION_DAYS});
        assert.deepEqual(await tracesOf(server, thread[leaver].id), []);
    });
}
