import assert from 'node:assert/strict';
import {after, it} from 'node:test';
import {addPair, bodiesFor, connectAs} from '../../../../test/chat';
import {eventually} from '../../../../test/eventually';
import {sectionsOf} from '../../../../test/exports';
import {addPerson} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {chatData} from '../../chat/personalData';
import {announceChange} from '../../notifications/noticeService';
import {friendsData} from '../personalData';

const pushes = [];
const server = await startTestServer({push: {send: async push => pushes.push(push) && 'sent'}});
after(() => server.stop());

/** Frames keep the order of their commits, so once a marker has arrived, no earlier one is still on its way. */
async function takeFrames(person, phone) {
    await announceChange(server.db, [person.id], 'plans');
    await eventually(() => phone.frames.at(-1)?.subject === 'plans');
    return phone.frames.splice(0).slice(0, -1);
}

/** Everything that Ben can observe while Ana cuts him off and later relents, with ids and times made alike. */
async function bensView(cutOff, relent) {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ben);
    const {code} = await ana.call('getMyInvite');
    await takeFrames(ben, phone);
    const look = async () => [
        await takeFrames(ben, phone),
        await ben.call('listFriends'),
        await ben.call('listFriendRequests'),
        await ben.call('listBlocks'),
        await ben.call('listConversations'),
        await ben.call('startConversation', {userId: ana.id}),
        await ben.call('listMessages', {id}),
        await ben.call('getInvitation', {code}),
        await friendsData.export(server.context, ben.id),
        await sectionsOf(chatData, server.context, ben.id),
    ];

    await ana.call(cutOff, {userId: ben.id});
    const seen = [await look()];
    await phone.say(id, 'Are you there?');
    seen.push(await ben.call('sendFriendRequest', {email: ana.email}));
    seen.push((await ben.refusal('sendFriendRequest', {email: ana.email})).message, await look());

    await ana.call(relent, {userId: ben.id});
    const {seq} = await phone.say(id, 'One more try');
    await ana.call('markConversationRead', {id, seq});
    seen.push(await look());
    return JSON.stringify(seen, null, 1)
        .replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, 'id')
        .replace(/\d{4}-[\d:.T-]+Z/g, 'time');
}

it('looks to the blocked person exactly like being removed as a friend', async () => {
    assert.equal(await bensView('blockPerson', 'unblockPerson'), await bensView('removeFriend', 'removeFriend'));
});

it('gives the blocker no frame, push, count or request, and no message even after an unblock', async () => {
    const {ana, ben, id} = await addPair(server);
    const [anasPhone, bensPhone] = [await connectAs(server, ana), await connectAs(server, ben)];
    await anasPhone.say(id, 'Before');
    const [before] = (await ana.call('listConversations')).items;
    await ana.call('blockPerson', {userId: ben.id});
    await takeFrames(ana, anasPhone);

    assert.equal((await bensPhone.say(id, 'During')).type, 'ack');
    await ben.call('markConversationRead', {id, seq: 2});
    await ben.call('sendFriendRequest', {email: ana.email});
    assert.deepEqual(await takeFrames(ana, anasPhone), []);
    for (const list of ['listFriends', 'listFriendRequests', 'listConversations']) {
        assert.deepEqual((await ana.call(list)).items, []);
    }

    await ana.call('setPushToken', {token: 'anas-phone'});
    anasPhone.socket.close();
    await eventually(async () => !(await server.db('sockets').where({sessionId: ana.actor.sessionId}).first()));
    await bensPhone.say(id, 'Still during');
    await server.finishJobs();
    assert.deepEqual(pushes, []);

    await ana.call('unblockPerson', {userId: ben.id});
    assert.deepEqual((await ana.call('listConversations')).items, [{...before, partyReadSeq: 2}]);
    assert.deepEqual(await bodiesFor(ana, id), ['Before']);
    assert.deepEqual(await bodiesFor(ben, id), ['Before', 'During', 'Still during']);
});

it('stops the blocker’s own messages too, and lists the block', async () => {
    const {ana, ben, id} = await addPair(server);
    await ana.call('blockPerson', {userId: ben.id});
    await ana.call('blockPerson', {userId: ben.id});
    assert.equal((await (await connectAs(server, ana)).say(id, 'Hello')).code, 'FORBIDDEN');
    assert.equal((await ana.call('getConversation', {id})).state, 'blocked');
    assert.equal((await ana.refusal('sendFriendRequest', {email: ben.email})).status, 409);
    assert.deepEqual((await ana.call('listBlocks')).items, [
        {kind: 'person', id: ben.id, name: 'Ben Okafor', photoUrl: null},
    ]);
});

it('cancels a pending request, and leaves no friendship when it races the acceptance', async () => {
    for (let round = 0; round < 5; round++) {
        const [ana, ben] = [await addPerson(server), await addPerson(server)];
        const {id} = await ana.call('sendFriendRequest', {email: ben.email});
        await Promise.all([ana.call('blockPerson', {userId: ben.id}), ben.send('acceptFriendRequest', {id})]);
        assert.deepEqual((await ben.call('listFriends')).items, []);
        assert.deepEqual((await ben.call('listFriendRequests')).items, []);
    }
});

it('refuses a block on oneself or on nobody', async () => {
    const ana = await addPerson(server);
    assert.equal((await ana.refusal('blockPerson', {userId: ana.id})).status, 400);
    assert.equal((await ana.refusal('blockPerson', {userId: ana.actor.sessionId})).status, 404);
    assert.equal((await ana.refusal('blockVenue', {restaurantId: ana.id})).status, 404);
});
